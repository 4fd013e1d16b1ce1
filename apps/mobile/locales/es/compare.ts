export const compare = {
  tab: "Comparar",
  seeOffers: "Ver ofertas",
  recentLevel:
    "Si el mercado sigue como en los últimos 90 días, costaría {{amount}} al año.",
  bestRecentLevel:
    "Si el mercado sigue como en los últimos 90 días, la mejor oferta costaría {{amount}} al año.",
  gasBasis: "Consumes {{consumption}} al año",
  socialDiscountWarning:
    "Tu coste incluye el bono social. Si dejas la tarifa regulada (PVPC), lo pierdes.",
  unpriced: "Ofertas sin calcular",
  saving: "Ahora pagas {{current}} al año. Podrías ahorrar",
  bestCost: "Con la mejor oferta pagarías",
  currentCost: "Ahora pagas",
  alreadyBest:
    "Ya tienes la mejor tarifa: ninguna de estas ofertas te saldría más barata. Te avisaremos si eso cambia.",
  basis_one: "{{count}} oferta · {{hours}} horas de tu contador",
  basis_other: "{{count}} ofertas · {{hours}} horas de tu contador",
  billBasis_one: "{{count}} oferta · {{consumption}} al año según tus facturas",
  billBasis_other:
    "{{count}} ofertas · {{consumption}} al año según tus facturas",
  gasBillBasis: "Consumes {{consumption}} al año según tus facturas",
  estimated: "Estimación",
  estimatedHint:
    "Repartimos tus kWh por horas como en un hogar medio. Con tu contador es más exacto.",
  partlyEstimatedHint: "Otras {{hours}} horas las estimamos con tus facturas.",
  penalty:
    "Tienes permanencia hasta el {{date}}. Si cambias antes pueden cobrarte una penalización, que no restamos del ahorro.",
  partialData: "Datos parciales",
  partialDataHint:
    "Calculamos el año a partir de {{days}} días. Con 12 meses el resultado es más fiable.",
  saves: "Ahorras {{amount}}",
  costsMore: "{{amount}} más",
  method:
    "Ordenamos solo por el coste del primer año. Todos los importes incluyen impuestos.",
  powerBasis: "Usamos tu potencia contratada actual en todo el periodo.",
  ratesExpired:
    "Algún valor regulado es el último que conocemos, vigente hasta el {{date}}.",
  filterLabel: "Tipo de oferta",
  filters: {
    advanced: "Horas especiales",
    indexed: "Indexadas",
    regulated: "Regulada",
    promotion: "Con promoción",
    all: "Todas",
    fixed: "Precio fijo",
    tou: "Por periodos",
    surplus: "Pagan excedentes",
    special: "Descuento especial",
  },
  types: {
    advanced: "Horas especiales",
    indexed: "Indexada",
    regulated: "Tarifa regulada",
    fixed: "Precio fijo",
    tou: "Por periodos",
  },
  badges: {
    virtual_battery: "Batería virtual",
    loses_social_discount: "Pierdes el bono social",
    intro_price: "Precio de bienvenida",
    minimum_term: "Con permanencia",
    new_customers_only: "Solo nuevos clientes",
    promotion: "Promoción",
    current: "Tu tarifa",
    second_home: "Segunda vivienda",
    seasonal: "De temporada",
    solar: "Solar",
    electric_vehicle: "Coche eléctrico",
    surplus_price_unknown: "Sin precio de excedentes",
  },
  split: { fixed: "Fijo", energy: "Energía", surplus: "Excedentes" },
  reasons: {
    market_price:
      "A precio de mercado, tu energía habría costado un {{percent}} menos que con una oferta típica.",
    special_hours:
      "Las horas baratas de la mejor oferta encajan con las tuyas: tu energía cuesta un {{percent}} menos que con una oferta típica.",
    low_gas_price:
      "El gas que gastas es el {{percent}} de tu factura: te conviene un precio bajo por kWh.",
    off_peak_use:
      "El {{percent}} de tu consumo cae en horas valle: te conviene una tarifa por periodos.",
    daytime_use:
      "El {{percent}} de tu consumo cae fuera de las horas valle: te conviene un precio bajo todo el día.",
    low_fixed_cost:
      "Con tu consumo compensa pagar poco de fijo: en la mejor oferta es el {{percent}} del coste.",
    surplus:
      "La mejor oferta paga bien tus excedentes: te descuentan el {{percent}} de la factura.",
  },
  noOffers: {
    title: "No hay ofertas para ti ahora",
    message:
      "Ninguna oferta del catálogo admite este suministro. Revisa sus datos o vuelve más adelante.",
  },
  missing: {
    annual_gas_kwh: {
      title: "Falta tu consumo anual de gas",
      message:
        "El gas cambia mucho entre invierno y verano, así que necesitamos los kWh de un año entero. Escríbelos, o añade en Facturas las de los últimos 12 meses.",
      action: "Indicar mi consumo",
    },
    market_prices: {
      title: "Aún no podemos calcular tu tarifa",
      message:
        "Nos faltan precios horarios del mercado. Mientras llegan, puedes escribir los precios medios de tu factura.",
      action: "Escribir mis precios",
    },
    consumption: {
      title: "Falta tu consumo para comparar",
      message:
        "Basta con una factura. También sirven 30 días de consumo por horas, de tu contador o de un archivo.",
    },
    current_tariff: {
      title: "Dinos tu tarifa para ver el ahorro",
      message: "Sin tus precios actuales no podemos saber cuánto ahorrarías.",
      action: "Indicar mi tarifa",
    },
    current_surplus_price: {
      title: "Falta el precio de tus excedentes",
      message:
        "No sabemos cuánto te pagan por ellos. Cópialo de tu factura para ver el ahorro.",
      action: "Añadir el precio",
    },
    export_readings: {
      title: "Faltan las lecturas de tus excedentes",
      message:
        "Estos costes no descuentan lo que viertes a la red, así que aún no podemos calcular tu ahorro.",
    },
  },
  errors: {
    market_prices_missing:
      "Falta más del 10\u00a0% de los precios horarios del mercado, y no queremos darte una cifra errónea.",
    consumption_missing: "Falta consumo para calcularlo.",
    rate_missing:
      "Nos falta un valor regulado y no queremos darte una cifra errónea. Inténtalo más tarde.",
  },
};
