export const supply = {
  title: "Suministro",
  add: "Nuevo suministro",
  edit: "Editar suministro",
  saved: "Cambios guardados.",
  gas: {
    annualKwh: "Consumo de un año (kWh)",
    annualKwhHint:
      "Suele salir en tu factura. No multipliques una de invierno. Déjalo vacío si no lo sabes.",
    bands: {
      rl1: "Tramo RL.1: hasta 5000\u00a0kWh al año",
      rl2: "Tramo RL.2: de 5000 a 15.000\u00a0kWh al año",
      rl3: "Tramo RL.3: de 15.000 a 50.000\u00a0kWh al año",
    },
    fixedDaily: "Término fijo (€/día)",
    fixedDailyHint: "Si tu factura lo da por mes, usa el campo siguiente.",
    fixedMonthly: "Término fijo o servicios (€/mes)",
  },
  socialDiscount: {
    question: "¿Tienes el bono social?",
    categories: {
      none: "No",
      vulnerable: "Vulnerable",
      severely_vulnerable: "Vulnerable severo",
    },
    household: "¿Cómo es tu hogar?",
    limit: "El descuento cubre hasta {{limitKwh, number}}\u00a0kWh al año.",
    households: {
      "1587": "Una o dos personas, sin pensión mínima",
      "2222": "Pensión mínima, tres personas, o dos si una es menor",
      "2698": "Cuatro personas, o tres si dos son menores",
      "4761":
        "Familia numerosa, cinco o más personas, o cuatro si tres son menores",
    },
  },
  kinds: {
    gas: "Gas",
    electricity: "Luz",
  },
  form: {
    manual: "O escribe los datos",
    kind: "Tipo de suministro",
    alias: "Nombre",
    aliasPlaceholder: "Casa",
    cupsName: "Código del suministro (CUPS)",
    cupsHint:
      "El código de tu punto de suministro. Empieza por ES y sale en cualquier factura.",
    cupsFixed:
      "El código de tu punto de suministro no cambia. Para otro, añade un suministro nuevo.",
    cupsFormat:
      "Un CUPS tiene ES, 16 cifras y 2 letras, y a veces 2 caracteres más.",
    postcode: "Código postal",
    postcodeHint: "De él dependen tus impuestos y horarios.",
    postcodeInvalid: "Escribe un código postal español de 5 cifras.",
  },
  power: {
    title: "Potencia contratada",
    description:
      "Sale en tu factura. Lo habitual es entre 3,45 y 5,75\u00a0kW.",
    p1: "Punta, P1 (kW)",
    p1Hint: "Horas punta y llano: días laborables de 8 a 24\u00a0h.",
    p2: "Valle, P2 (kW)",
    p2Hint: "Noches y fines de semana. Déjalo vacío si es la misma.",
  },
  home: {
    title: "Tu vivienda",
    description: "Hay ofertas que solo existen para estos casos.",
    second_home: "Es una segunda vivienda",
    seasonal: "Solo la uso por temporadas",
    has_solar: "Vierto excedentes de placas solares",
    has_electric_vehicle: "Cargo un coche eléctrico",
  },
  tariff: {
    title: "Tu tarifa actual",
    sources: {
      catalogue: "Del catálogo",
      typed: "Mis precios",
      unknown: "No la sé",
    },
    hints: {
      pvpc: "El PVPC es la tarifa regulada de la luz. Su precio cambia cada hora y ya lo tenemos: no hace falta que lo escribas.",
      catalogue:
        "Si tu factura muestra otros precios, usa «Mis precios»: el ahorro será más exacto.",
      typed: "Cópialos de tu factura, sin impuestos y con todos los decimales.",
      unknown:
        "Verás las ofertas ordenadas, pero no cuánto ahorras. Puedes indicarla más tarde.",
    },
    search: "Buscar mi tarifa",
    change: "Elegir otra",
    searchLabel: "Compañía o tarifa",
    required: "Busca tu tarifa, escribe tus precios o marca «No la sé».",
    notFound: "No está en el catálogo",
    notFoundHint:
      "Vuelve atrás y copia los precios de tu factura en «Mis precios».",
  },
  prices: {
    hasVirtualBattery: "Tengo batería virtual",
    virtualBatteryHint:
      "Tu compañía guarda el valor de los excedentes que sobran para otras facturas.",
    hasPeriods: "El precio cambia según la hora",
    energy: "Energía (€/kWh)",
    energyP1: "Energía punta, P1 (€/kWh)",
    energyP2: "Energía llano, P2 (€/kWh)",
    energyP3: "Energía valle, P3 (€/kWh)",
    powerUnit: "Tu factura da el precio de la potencia por",
    units: { day: "Día", month: "Mes", year: "Año" },
    powerP1: "Potencia punta (€/kW)",
    powerP2: "Potencia valle (€/kW)",
    discount: "Descuento en la energía (%)",
    discountHint: "Opcional. Solo si sale en una línea aparte.",
    fee: "Cuotas y servicios (€/mes)",
    feeHint: "Opcional. Sin contar el alquiler del contador.",
    surplus: "Excedentes (€/kWh)",
    surplusHint: "Solo con placas solares. Escribe 0 si no te los pagan.",
  },
  delete: {
    action: "Eliminar suministro",
    title: "¿Eliminar este suministro?",
    message: "Borraremos también todos sus datos. No se puede deshacer.",
    done: "Suministro eliminado.",
  },
  errors: {
    gas_zone_unsupported: "Solo comparamos gas en la península y Baleares.",
    cups_invalid:
      "Las letras de control no coinciden. Revisa el CUPS en tu factura.",
    supply_limit:
      "Puedes tener hasta {{max_count}} suministros. Elimina uno para añadir otro.",
    cups_duplicate: "Ya tienes un suministro con este CUPS.",
    power_price_implausible:
      "El precio de la potencia no cuadra. Revisa si es por día, por mes o por año.",
    time_zone_changed:
      "Ese código postal tiene otro huso horario. Elimina el suministro y añádelo de nuevo.",
  },
};
