export const offer = {
  title: "Offer",
  checkedOn: "Prices checked on {{date}}.",
  openSupplier: "See it on the supplier's website",
  noContact: "We never contact the supplier for you.",
  promotionNote: "Until {{date}}. It affects neither the cost nor the rank.",
  copyCode: "Copy code {{code}}",
  types: {
    fixed: "A kWh costs the same at any hour.",
    tou: "Three prices: peak (the most expensive), mid-peak and off-peak (nights, weekends and national holidays).",
    advanced: "Some hours have a special price.",
    indexed:
      "The price follows the market and changes every hour. We use the last 12 months.",
    regulated:
      "The state sets the formula and only reference suppliers offer it. For electricity (PVPC) it changes every hour; for gas (TUR), every quarter.",
  },
  terms: {
    title: "Terms",
    introPrice_one: "The introductory price lasts {{count}} month.",
    introPrice_other: "The introductory price lasts {{count}} months.",
    introLengthUnknown:
      "This is an introductory price; we assume it lasts 12 months.",
    secondYear: "In the second year you would pay {{amount}}.",
    laterPriceUnknown: "We don't know the later price.",
    minimumTerm_one: "Minimum term of {{count}} month.",
    minimumTerm_other: "Minimum term of {{count}} months.",
    regulatedSignUp:
      "To get it, ask any of them, such as Curenergía or Energía XXI. They all charge the same price.",
    noMinimumTerm: "No minimum term.",
    minimumTermUnknown:
      "We don't know whether it has a minimum term: check before you sign.",
    newCustomersOnly: "For new customers only.",
    surcharge: "It adds a surcharge of {{price}} per kWh, already in the cost.",
    virtualBattery:
      "Virtual battery: {{percent}} of the surplus above the monthly cap pays later bills. We don't count any balance left at the end of the year.",
  },
  special: {
    free: "Free energy",
    price: "Energy at {{price}}/kWh",
    rules: {
      schedule: "{{price}}: {{schedule}}.",
      chosen_hours:
        "{{price}} for {{hourCount}} hours a day that you choose. The best for you: {{schedule}}.",
      chosen_consecutive_hours:
        "{{price}} for {{hourCount}} hours in a row that you choose. The best for you: {{schedule}}.",
      chosen_weekday:
        "{{price}} on one weekday that you choose. The best for you: {{schedule}}.",
      top_hours:
        "{{price}} in each month's {{hourCount}} hours of highest use.",
    },
  },
  chartSummary: "Cost of each month. Tap one to see its amount.",
  series: { current_eur: "Your tariff", offer_eur: "This offer" },
  formula: "How it's worked out",
  formulaHint:
    "We add up one bill per month, rounded to the cent. Taxes have their own lines.",
  days: "days",
  total: "Total",
  windowTotal: "Total for {{days}}",
  annualTotal: "Total for a year",
  lines: {
    power_margin: "Retail margin",
    gas_fixed_term: "Fixed term",
    energy_special: "Energy in special hours",
    energy_hourly: "Energy by the hour (average price)",
    social_discount: "Social discount",
    hydrocarbon_tax: "Hydrocarbon tax",
    virtual_battery_fee: "Virtual battery fee",
    virtual_battery: "Paid from the virtual battery",
    energy: "Energy",
    energy_p1: "Peak energy",
    energy_p2: "Mid-peak energy",
    energy_p3: "Off-peak energy",
    surcharge: "Surcharge per kWh",
    energy_discount: "Energy discount",
    power_p1: "Peak power",
    power_p2: "Off-peak power",
    surplus: "Surplus",
    surplus_above_cap: "Surplus above the monthly cap",
    social_financing: "Social discount levy",
    electricity_tax: "Electricity tax",
    meter_rental: "Meter rental",
    supplier_fee: "Fees and services",
    vat: "VAT",
    igic: "IGIC (Canary Islands tax)",
    ipsi: "IPSI (local tax)",
  },
};
