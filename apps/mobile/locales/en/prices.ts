export const prices = {
  title: "Electricity price",
  cardTitle: "Electricity price today",
  cheapest: "Cheapest from {{start}}:00 to {{end}}:00",
  day: "Day",
  days: { today: "Today", tomorrow: "Tomorrow" },
  cheapestRun: "The cheapest 3 hours in a row",
  runSummary: "They cost {{price}}; the day's average is {{mean}}.",
  hourByHour: "Hour by hour",
  explanation:
    "The price of the regulated tariff (PVPC), before taxes. It doesn't affect you if your prices are fixed.",
  cheapestHours: "Cheapest",
  dearestHours: "Most expensive",
  unpublished: {
    title: "No prices yet",
    today: "We don't have today's yet. Come back later.",
    tomorrow: "Tomorrow's are published at about 20:15, mainland time.",
  },
};
