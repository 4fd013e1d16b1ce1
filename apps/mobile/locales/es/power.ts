export const power = {
  tab: "Potencia",
  contracted: "Contratada: {{power}}",
  recommended: "Potencia recomendada",
  covering: "Para cubrir también tus picos",
  andOffPeak: "y {{power}} en valle",
  change: {
    none: "Es la que ya tienes.",
    feeOnly: "El cambio cuesta {{fee}}.",
    saving: "Ahorras {{amount}} al año; el cambio, {{fee}}.",
    extraCost: "Pagas {{amount}} más al año; el cambio, {{fee}}.",
  },
  fromMaximumDemand:
    "Nos basamos en la potencia máxima que registró tu contador. Con 30 días de lecturas por horas afinaremos más.",
  partial:
    "Solo tenemos {{days}} días medidos. Si falta tu invierno o tu verano, podrías necesitar más potencia.",
  noAdvice: {
    title: "Necesitamos ver tus picos",
    message:
      "Para recomendarte una potencia hacen falta 30 días de lecturas del contador, o el QR de una factura reciente con tu potencia máxima demandada. Un consumo estimado no sirve.",
  },
  calculator: "Prueba otra potencia",
  periods: {
    p1: "Punta y llano",
    p2: "Valle",
  },
  hourlyPeak: "Tu hora más alta: {{power}}",
  maximumDemand: "Pico del contador: {{power}}",
  annualSaving: "Ahorro al año",
  annualExtraCost: "Coste extra al año",
  fee: "Coste del cambio",
  withTaxes: "Impuestos incluidos.",
  payback_one: "Con impuestos. Recuperas el coste en {{count}}\u00a0mes.",
  payback_other: "Con impuestos. Recuperas el coste en {{count}}\u00a0meses.",
  calculating: "Calculando…",
  needsConnection:
    "Sin conexión solo podemos calcular el cambio de un periodo cada vez.",
  exceeded_one:
    "La habrías superado {{hours}}\u00a0hora: podría saltarte la luz.",
  exceeded_other:
    "La habrías superado {{hours}}\u00a0horas: podría saltarte la luz.",
  belowMaximumDemand:
    "Tu contador registró un pico breve por encima de esta potencia: podría saltarte la luz.",
  hoursUnknown:
    "Sin lecturas del contador no sabemos cuántas horas la superarías.",
  neverExceeded:
    "No la habrías superado ninguna hora en {{days}}\u00a0días, aunque un pico de unos minutos puede ser mayor.",
  peaks: {
    title: "Tu pico de cada mes",
    summary: "Máximo en una hora: {{power}}",
    above: "Supera la potencia elegida",
    within: "No la supera",
    hint: "La línea marca la potencia elegida. Toca un mes para ver sus picos.",
    month: "En {{month}}: {{p1}} en punta y llano, {{p2}} en valle.",
  },
  howTo: {
    title: "Cómo cambiarla",
    description:
      "La potencia limita cuántos aparatos puedes usar a la vez, y la pagas aunque no consumas. La de valle se aplica de 0 a 8\u00a0h, fines de semana y festivos nacionales.",
    steps: [
      "Pide el cambio a tu compañía. Nosotros nunca contactamos con ella por ti.",
      "Pagas el coste una sola vez, en una factura. Si la subes y tu contrato tiene más de 20 años, se añaden {{fee}} de verificación.",
      "Elige con calma: la distribuidora puede negarse a otro cambio durante 12 meses.",
    ],
  },
};
