export const solarDesign = {
  installation: "Prueba una instalación",
  kwpHint: "Los kWp miden la potencia de las placas: 1\u00a0kWp son unas dos.",
  fields: {
    kwp: "Placas",
    battery_kwh: "Batería",
    tilt: "Inclinación",
    azimuth: "Orientación",
    cost_eur: "Coste de la instalación (€)",
  },
  costHint:
    "Tu presupuesto, con IVA y restando las ayudas. Si lo dejas vacío, usamos un precio orientativo.",
  noBattery: "Sin batería",
  directions: [
    "Norte",
    "Noreste",
    "Este",
    "Sureste",
    "Sur",
    "Suroeste",
    "Oeste",
    "Noroeste",
  ],
  upTo: "Hasta {{value}}",
  atLeast: "Desde {{value}}",
  alreadyExports:
    "Este suministro ya vierte energía a la red. Calculamos solo lo que añadirían más placas o una batería.",
  offline:
    "Sin conexión no podemos recalcular: las cifras son de antes de tu cambio.",
  verdict: {
    current_tariff: "Con tu tarifa actual ahorrarías",
    current_tariff_bestCase:
      "En el mejor de los casos, con tu tarifa actual ahorrarías",
    best_offer: "Con la mejor oferta ahorrarías",
    best_offer_bestCase:
      "En el mejor de los casos, con la mejor oferta ahorrarías",
    paysBack:
      "Con un coste de {{cost}}, recuperas la inversión en {{years}}\u00a0años.",
    paysBack_bestCase:
      "Con un coste de {{cost}}, tardarías al menos {{years}}\u00a0años en recuperar la inversión.",
    neverPaysBack:
      "Con un coste de {{cost}}, no recuperas la inversión en los {{years}}\u00a0años que duran unas placas.",
    paysBackAfterSwitch:
      "Si cambias a la mejor oferta, podrías recuperarla en {{years}}\u00a0años.",
    surplusUnpaid:
      "No incluye los excedentes, porque no sabemos a cuánto los paga esta tarifa.",
    partial:
      "Datos parciales: repetimos el consumo que conocemos hasta completar un año.",
  },
  energy: {
    title: "Tu energía en un año",
    hint: "El autoconsumo es la parte de la producción que se queda en casa. El resto son excedentes, que van a la red.",
    selfConsumption: "Autoconsumo",
    surplus: "Excedentes",
    coverage: "Consumo cubierto",
    chartSummary: "kWh de cada mes. Toca uno para ver el detalle.",
  },
  series: {
    production_kwh: "Producción",
    consumption_kwh: "Consumo actual",
    covered_kwh: "Cubierto",
  },
  savings: {
    current_tariff: {
      title: "Con tu tarifa actual",
      baseline: "Ahora pagas {{amount}}.",
    },
    best_offer: {
      title: "Con la mejor oferta tras instalar",
      baseline: "Sin esta instalación, la mejor oferta cuesta {{amount}}.",
    },
    annualCost: "Pagarías {{amount}} al año.",
    annualSaving: "Ahorro al año",
    payback: "Amortización",
    years: "años",
    never: "Nunca",
    switchExcluded:
      "No cuenta lo que ya ahorrarías solo con cambiar de tarifa.",
    batteryAdds: "De ese ahorro, la batería aporta {{amount}} al año.",
    batteryAddsNothing: "Con esta tarifa, la batería no añade ahorro.",
  },
  method:
    "Estimación con el clima de tu capital de provincia, sin sombras y con los precios de hoy. No incluye mantenimiento ni cambiar la batería o el inversor.",
  missing: {
    consumption: {
      title: "Falta tu consumo para simular",
      message:
        "Las placas ahorran según a qué horas gastas. Necesitamos al menos 30 días de tu consumo.",
    },
    export_readings: {
      title: "Faltan tus excedentes para simular",
      message:
        "Ya tienes placas. Sin saber cuánto viertes a la red, no podemos calcular qué añadiría una ampliación.",
    },
    best_case: {
      title: "Esto es el mejor de los casos",
      message:
        "Tus horas están estimadas a partir de una factura, y eso exagera el autoconsumo y el ahorro. Antes de decidir, usa los datos de tu contador.",
    },
  },
  save: "Guardar simulación",
  saved: "Simulación guardada.",
  savedTitle: "Tu simulación",
  savedSubtitle: "Con tus datos y los precios de hoy",
  list: {
    title: "Simulaciones guardadas",
    withBattery: "{{panels}} con batería de {{battery}}",
    withoutBattery: "{{panels}} sin batería",
    description: "{{production}} al año · {{date}}",
  },
  delete: {
    action: "Eliminar simulación",
    title: "¿Eliminar esta simulación?",
    message: "Dejará de aparecer entre las guardadas.",
    done: "Simulación eliminada.",
  },
  errors: {
    solar_design_limit:
      "Ya tienes {{max_count}} simulaciones guardadas. Elimina alguna para guardar otra.",
  },
};
