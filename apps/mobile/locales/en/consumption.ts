export const consumption = {
  tab: "Usage",
  energy: "Consumption",
  cost: "Cost",
  billedEnergy: "Billed consumption",
  billedCost: "Bill total",
  exported: "Surplus {{energy}}",
  barSummary: {
    day: "Consumption of each day: {{energy}} in total.",
    month: "Consumption of each month: {{energy}} in total.",
  },
  heatMap: {
    title: "Hour by hour",
    hint: {
      day: "Tap a day to see its hours.",
      month: "The average of each hour. Tap a month to see its days.",
    },
    estimated:
      "This is the pattern of an average home. Your meter's readings will show yours.",
    summary: "You use the most from {{start}}:00 to {{end}}:00.",
  },
  openDay: "See day by day",
  notices: {
    noReadings: "We have no readings for this period.",
    partial: "There is data only from {{start}} to {{end}}.",
    missing_one: "{{hours}} hour is missing and is not counted.",
    missing_other: "{{hours}} hours are missing and are not counted.",
    estimated_one: "{{hours}} hour is an estimate, not a meter reading.",
    estimated_other: "{{hours}} hours are estimates, not meter readings.",
    inverter_one:
      "{{hours}} hour comes from your inverter, whose readings we don't use for the cost.",
    inverter_other:
      "{{hours}} hours come from your inverter, whose readings we don't use for the cost.",
    differsFromBill: "The hours of this period add up to {{energy}}.",
  },
  unknownCost: "We need one more thing to show euros",
  periodsNote:
    "Peak is the most expensive hours of working days; off-peak is midnight to 8:00, weekends and national holidays; mid-peak is the rest.",
  costNote:
    "The cost uses today's tariff, power and taxes, so it can differ from what you paid.",
  noReadings: {
    title: "We can't see your consumption yet",
    message:
      "With your meter's readings you will see on which days and at which hours you use the most, and what it costs.",
  },
  noBills: "Add one to see the consumption of its period day by day.",
  day: {
    title: "The day's consumption",
    summary: "{{energy}} in the day",
    hint: "Tap an hour to see its consumption.",
    noReadings:
      "We have no readings for this day. Meter readings arrive one or two days late.",
  },
};
