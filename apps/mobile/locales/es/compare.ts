export const compare = {
  tab: "Comparar",
  saving: "Ahora pagas {{current}} al año. Podrías ahorrar",
  bestCost: "Con la mejor oferta pagarías",
  currentCost: "Ahora pagas",
  alreadyBest:
    "Ya tienes la mejor tarifa: ninguna de estas ofertas te saldría más barata.",
  basis_one: "{{count}} oferta · {{hours}} horas de tu contador",
  basis_other: "{{count}} ofertas · {{hours}} horas de tu contador",
  partialData: "Datos parciales",
  partialDataHint:
    "Calculamos el año a partir de {{days}} días. Con 12 meses el resultado es más fiable.",
  saves: "Ahorras {{amount}}",
  costsMore: "{{amount}} más",
  method:
    "Ordenamos solo por el coste del primer año, con impuestos y tu potencia actual.",
  ratesExpired:
    "Algún valor regulado es el último que conocemos, vigente hasta el {{date}}.",
  importMore: "Importar más consumo",
  filterLabel: "Tipo de oferta",
  filters: {
    all: "Todas",
    fixed: "Precio fijo",
    tou: "Por periodos",
    surplus: "Pagan excedentes",
    special: "Descuento especial",
  },
  types: { fixed: "Precio fijo", tou: "Por periodos" },
  badges: {
    current: "Tu tarifa",
    second_home: "Segunda vivienda",
    seasonal: "De temporada",
    solar: "Solar",
    electric_vehicle: "Coche eléctrico",
    surplus_price_unknown: "Sin precio de excedentes",
  },
  split: { fixed: "Fijo", energy: "Energía", surplus: "Excedentes" },
  reasons: {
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
    consumption: {
      title: "Falta tu consumo para comparar",
      message:
        "Necesitamos una factura o un archivo con al menos 30 días de consumo por horas.",
      action: "Importar un archivo",
    },
    current_tariff: {
      title: "Dinos tu tarifa para ver el ahorro",
      message: "Sin tus precios actuales no podemos saber cuánto ahorrarías.",
      action: "Indicar mi tarifa",
    },
    current_surplus_price: {
      title: "Falta el precio de tus excedentes",
      message:
        "No sabemos cuánto te pagan por ellos. Añádelo en «Mis precios» para ver el ahorro.",
      action: "Añadir el precio",
    },
    export_readings: {
      title: "Faltan las lecturas de tus excedentes",
      message:
        "Estos costes no descuentan lo que viertes a la red, así que aún no podemos calcular tu ahorro.",
      action: "Importar un archivo con excedentes",
    },
  },
  errors: {
    consumption_missing: "Falta consumo para calcularlo.",
    rate_missing:
      "Nos falta un valor regulado y no queremos darte una cifra errónea. Inténtalo más tarde.",
  },
};
