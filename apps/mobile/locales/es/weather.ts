export const weather = {
  tab: "Tiempo",
  mild: "Un día templado gastas {{energy}}.",
  cold: {
    label: "Días de frío",
    sentence:
      "Con frío (media de menos de {{temperature}}), {{energy}}: {{change}}.",
  },
  hot: {
    label: "Días de calor",
    sentence:
      "Con calor (media de más de {{temperature}}), {{energy}}: {{change}}.",
  },
  change: {
    more: "un {{percent}} más",
    less: "un {{percent}} menos",
    same: "casi lo mismo",
  },
  solarNote:
    "Contamos solo lo que tomas de la red, así que también influye cuánto producen tus placas.",
  unknown: {
    title: "¿Cuánto te afectan el frío y el calor?",
    message:
      "Te lo diremos cuando tengamos lecturas del contador y temperaturas de al menos 7 días templados y 7 de frío o de calor.",
  },
  noStation:
    "No tenemos temperaturas de este periodo a menos de 100\u00a0km de tu código postal.",
  summary:
    "La media diaria fue de {{lowest}} a {{highest}}. Toca un día para ver sus valores.",
  legend: {
    consumption: "Consumo diario",
    temperature: "Temperatura media",
  },
  day: {
    mean: "media\u00a0{{temperature}}",
    min: "mín.\u00a0{{temperature}}",
    max: "máx.\u00a0{{temperature}}",
  },
  source:
    "Estación {{name}}, a unos {{distance}}. Temperaturas: ©\u00a0AEMET. Códigos postales: GeoNames (CC\u00a0BY\u00a04.0).",
};
