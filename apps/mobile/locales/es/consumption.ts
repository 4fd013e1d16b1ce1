export const consumption = {
  tab: "Consumo",
  energy: "Consumo",
  cost: "Coste",
  billedEnergy: "Consumo facturado",
  billedCost: "Total de la factura",
  exported: "Excedentes {{energy}}",
  barSummary: {
    day: "Consumo de cada día: {{energy}} en total.",
    month: "Consumo de cada mes: {{energy}} en total.",
  },
  heatMap: {
    title: "Hora a hora",
    hint: {
      day: "Toca un día para ver sus horas.",
      month: "Media de cada hora. Toca un mes para ver sus días.",
    },
    estimated:
      "Es el reparto de un hogar medio. Con las lecturas de tu contador verás el tuyo.",
    summary: "Cuando más consumes es de {{start}}:00 a {{end}}:00.",
  },
  openDay: "Ver día a día",
  notices: {
    noReadings: "No tenemos lecturas de este periodo.",
    partial: "Solo hay datos del {{start}} al {{end}}.",
    missing_one: "Falta {{hours}} hora, que no hemos sumado.",
    missing_other: "Faltan {{hours}} horas, que no hemos sumado.",
    estimated_one:
      "{{hours}} hora es una estimación, no una lectura del contador.",
    estimated_other:
      "{{hours}} horas son estimaciones, no lecturas del contador.",
    inverter_one:
      "{{hours}} hora viene de tu inversor, cuyas lecturas no usamos para el coste.",
    inverter_other:
      "{{hours}} horas vienen de tu inversor, cuyas lecturas no usamos para el coste.",
    differsFromBill: "Las horas de este periodo suman {{energy}}.",
  },
  unknownCost: "Nos falta un dato para calcular los euros",
  periodsNote:
    "Punta son las horas más caras de los días laborables; valle, las noches de 0 a 8\u00a0h, los fines de semana y los festivos nacionales; llano, el resto.",
  costNote:
    "El coste usa tu tarifa, tu potencia y los impuestos de hoy, así que puede diferir de lo que pagaste.",
  noReadings: {
    title: "Aún no vemos tu consumo",
    message:
      "Con las lecturas de tu contador verás en qué días y a qué horas gastas más, y cuánto te cuesta.",
  },
  noBills: "Añade una y verás el consumo de su periodo día a día.",
  day: {
    title: "Consumo del día",
    summary: "{{energy}} en el día",
    hint: "Toca una hora para ver su consumo.",
    noReadings:
      "No tenemos lecturas de este día. Las del contador llegan con uno o dos días de retraso.",
  },
};
