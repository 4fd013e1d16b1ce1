export const supply = {
  title: "Supply",
  add: "New supply",
  edit: "Edit supply",
  saved: "Changes saved.",
  gas: {
    annualKwh: "A year's consumption (kWh)",
    annualKwhHint:
      "It's usually on your bill. Don't multiply a winter bill. Leave it empty if you don't know.",
    bands: {
      rl1: "Band RL.1: up to 5,000\u00a0kWh a year",
      rl2: "Band RL.2: 5,000 to 15,000\u00a0kWh a year",
      rl3: "Band RL.3: 15,000 to 50,000\u00a0kWh a year",
    },
    fixedDaily: "Fixed term (€/day)",
    fixedDailyHint: "If your bill gives it per month, use the next field.",
    fixedMonthly: "Fixed term or services (€/month)",
  },
  socialDiscount: {
    question: "Do you have the social discount?",
    categories: {
      none: "No",
      vulnerable: "Vulnerable",
      severely_vulnerable: "Severely vulnerable",
    },
    household: "Which is your household?",
    limit: "The discount covers up to {{limitKwh, number}}\u00a0kWh a year.",
    households: {
      "1587": "One or two people, no minimum pension",
      "2222": "Minimum pension, three people, or two if one is a minor",
      "2698": "Four people, or three if two are minors",
      "4761": "Large family, five or more people, or four if three are minors",
    },
  },
  kinds: {
    gas: "Gas",
    electricity: "Electricity",
  },
  form: {
    manual: "Or type the details",
    kind: "Supply type",
    alias: "Name",
    aliasPlaceholder: "Home",
    cupsName: "Supply code (CUPS)",
    cupsHint:
      "Your supply point's code. It starts with ES and is on every bill.",
    cupsFixed:
      "Your supply point's code never changes. For another one, add a new supply.",
    cupsFormat:
      "A CUPS has ES, 16 digits and 2 letters, and sometimes 2 more characters.",
    postcode: "Postcode",
    postcodeHint: "It sets your taxes and time periods.",
    postcodeInvalid: "Enter a 5-digit Spanish postcode.",
  },
  power: {
    title: "Contracted power",
    description: "It's on your bill. Most homes have 3.45 to 5.75\u00a0kW.",
    p1: "Peak, P1 (kW)",
    p1Hint: "Peak and mid-peak hours: working days from 8:00 to midnight.",
    p2: "Off-peak, P2 (kW)",
    p2Hint: "Nights and weekends. Leave it empty if it's the same.",
  },
  home: {
    title: "Your home",
    description: "Some offers exist only for these cases.",
    second_home: "It's a second home",
    seasonal: "I only use it in some seasons",
    has_solar: "I export surplus from solar panels",
    has_electric_vehicle: "I charge an electric car",
  },
  tariff: {
    title: "Your current tariff",
    sources: {
      catalogue: "Catalogue",
      typed: "My prices",
      unknown: "Not sure",
    },
    hints: {
      pvpc: "PVPC is the regulated electricity tariff. Its price changes every hour and we already have it, so there is nothing to type.",
      catalogue:
        "If your bill shows other prices, use “My prices” for a more accurate saving.",
      typed: "Copy them from your bill, before taxes and with every decimal.",
      unknown:
        "You'll see the offers ranked, but not what you save. You can add it later.",
    },
    search: "Find my tariff",
    change: "Choose another",
    searchLabel: "Supplier or tariff",
    required: "Find your tariff, enter your prices or choose “Not sure”.",
    notFound: "Not in the catalogue",
    notFoundHint:
      "Go back and copy the prices from your bill into “My prices”.",
  },
  prices: {
    hasVirtualBattery: "I have a virtual battery",
    virtualBatteryHint:
      "Your supplier keeps the value of leftover surplus for later bills.",
    hasPeriods: "The price depends on the hour",
    energy: "Energy (€/kWh)",
    energyP1: "Peak energy, P1 (€/kWh)",
    energyP2: "Mid-peak energy, P2 (€/kWh)",
    energyP3: "Off-peak energy, P3 (€/kWh)",
    powerUnit: "Your bill gives the power price per",
    units: { day: "Day", month: "Month", year: "Year" },
    powerP1: "Peak power (€/kW)",
    powerP2: "Off-peak power (€/kW)",
    discount: "Energy discount (%)",
    discountHint: "Optional. Only if it's on a line of its own.",
    fee: "Fees and services (€/month)",
    feeHint: "Optional. Leave out the meter rental.",
    surplus: "Surplus (€/kWh)",
    surplusHint: "Only with solar panels. Enter 0 if you aren't paid for it.",
  },
  delete: {
    action: "Delete supply",
    title: "Delete this supply?",
    message: "All its data goes with it. This can't be undone.",
    done: "Supply deleted.",
  },
  errors: {
    gas_zone_unsupported:
      "We compare gas only on the mainland and in the Balearics.",
    cups_invalid: "The check letters don't match. Check the CUPS on your bill.",
    supply_limit:
      "You can have up to {{max_count}} supplies. Delete one to add another.",
    cups_duplicate: "You already have a supply with this CUPS.",
    power_price_implausible:
      "The power price looks wrong. Check whether it's per day, month or year.",
    time_zone_changed:
      "That postcode is in another time zone. Delete the supply and add it again.",
  },
};
