export const solarDesign = {
  installation: "Try an installation",
  kwpHint: "kWp measures the power of the panels: 1\u00a0kWp is about two.",
  fields: {
    kwp: "Panels",
    battery_kwh: "Battery",
    tilt: "Tilt",
    azimuth: "Facing",
    cost_eur: "Installation cost (€)",
  },
  costHint:
    "Your quote, with VAT and minus any grants. If you leave it empty, we use an indicative price.",
  noBattery: "No battery",
  directions: [
    "North",
    "North-east",
    "East",
    "South-east",
    "South",
    "South-west",
    "West",
    "North-west",
  ],
  upTo: "Up to {{value}}",
  atLeast: "From {{value}}",
  alreadyExports:
    "This supply already exports to the grid. We count only what more panels or a battery would add.",
  offline:
    "We can't recalculate offline: the figures are from before your change.",
  verdict: {
    current_tariff: "On your current tariff you would save",
    current_tariff_bestCase: "At best, on your current tariff you would save",
    best_offer: "On the best offer you would save",
    best_offer_bestCase: "At best, on the best offer you would save",
    paysBack:
      "At a cost of {{cost}}, the installation pays for itself in {{years}}\u00a0years.",
    paysBack_bestCase:
      "At a cost of {{cost}}, it would take at least {{years}}\u00a0years to pay for itself.",
    neverPaysBack:
      "At a cost of {{cost}}, it doesn't pay for itself in the {{years}}\u00a0years that panels last.",
    paysBackAfterSwitch:
      "If you switch to the best offer, it could in {{years}}\u00a0years.",
    surplusUnpaid:
      "This leaves out your surplus, because we don't know what this tariff pays for it.",
    partial:
      "Partial data: we repeat the consumption that we know to complete a year.",
  },
  energy: {
    title: "Your energy over a year",
    hint: "Self-consumption is the share of the production that stays at home. The rest is surplus, which goes to the grid.",
    selfConsumption: "Self-consumption",
    surplus: "Surplus",
    coverage: "Use covered",
    chartSummary: "kWh in each month. Tap one for details.",
  },
  series: {
    production_kwh: "Production",
    consumption_kwh: "Current consumption",
    covered_kwh: "Covered",
  },
  savings: {
    current_tariff: {
      title: "On your current tariff",
      baseline: "You now pay {{amount}}.",
    },
    best_offer: {
      title: "On the best offer after installing",
      baseline: "Without this installation, the best offer costs {{amount}}.",
    },
    annualCost: "You would pay {{amount}} a year.",
    annualSaving: "Annual saving",
    payback: "Payback",
    years: "years",
    never: "Never",
    switchExcluded:
      "This leaves out what switching tariff would save by itself.",
    batteryAdds: "The battery contributes {{amount}} a year of that saving.",
    batteryAddsNothing: "On this tariff, the battery adds no saving.",
  },
  method:
    "An estimate with the climate of your province's capital, no shade and today's prices. It leaves out maintenance and replacing the battery or the inverter.",
  missing: {
    consumption: {
      title: "We need your consumption to simulate",
      message:
        "What panels save depends on when you use power. We need at least 30 days of your consumption.",
    },
    export_readings: {
      title: "We need your surplus to simulate",
      message:
        "You already have panels. Without knowing what you export, we can't work out what an extension would add.",
    },
    best_case: {
      title: "This is a best case",
      message:
        "Your hours are estimated from a bill, which overstates self-consumption and the saving. Use your meter's data before you decide.",
    },
  },
  save: "Save design",
  saved: "Design saved.",
  savedTitle: "Your design",
  savedSubtitle: "With today's data and prices",
  list: {
    title: "Saved designs",
    withBattery: "{{panels}} with a {{battery}} battery",
    withoutBattery: "{{panels}}, no battery",
    description: "{{production}} a year · {{date}}",
  },
  delete: {
    action: "Delete design",
    title: "Delete this design?",
    message: "It will no longer appear among your saved designs.",
    done: "Design deleted.",
  },
  errors: {
    solar_design_limit:
      "You already have {{max_count}} saved designs. Delete one to save another.",
  },
};
