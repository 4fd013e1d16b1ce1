export const weather = {
  tab: "Weather",
  mild: "On a mild day you use {{energy}}.",
  cold: {
    label: "Cold days",
    sentence:
      "On a cold one (mean below {{temperature}}), {{energy}}: {{change}}.",
  },
  hot: {
    label: "Hot days",
    sentence:
      "On a hot one (mean above {{temperature}}), {{energy}}: {{change}}.",
  },
  change: {
    more: "{{percent}} more",
    less: "{{percent}} less",
    same: "about the same",
  },
  solarNote:
    "We count only what you take from the grid, so your panels' output matters too.",
  unknown: {
    title: "How much do cold and heat affect you?",
    message:
      "We will tell you once we have meter readings and temperatures for at least 7 mild days and 7 cold or hot ones.",
  },
  noStation:
    "We have no temperatures for this period within 100\u00a0km of your postcode.",
  summary:
    "The daily mean ranged from {{lowest}} to {{highest}}. Tap a day to see its values.",
  legend: {
    consumption: "Daily consumption",
    temperature: "Mean temperature",
  },
  day: {
    mean: "mean\u00a0{{temperature}}",
    min: "min\u00a0{{temperature}}",
    max: "max\u00a0{{temperature}}",
  },
  source:
    "Station {{name}}, about {{distance}} away. Temperatures: ©\u00a0AEMET. Postcodes: GeoNames (CC\u00a0BY\u00a04.0).",
};
