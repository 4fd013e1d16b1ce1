export const compare = {
  tab: "Compare",
  seeOffers: "See offers",
  recentLevel:
    "If the market stays as in the last 90 days, it would cost {{amount}} a year.",
  bestRecentLevel:
    "If the market stays as in the last 90 days, the best offer would cost {{amount}} a year.",
  gasBasis: "You use {{consumption}} a year",
  socialDiscountWarning:
    "Your cost includes the social discount. If you leave the regulated tariff (PVPC), you lose it.",
  unpriced: "Offers not priced",
  saving: "You now pay {{current}} a year. You could save",
  bestCost: "With the best offer you would pay",
  currentCost: "You now pay",
  alreadyBest:
    "You already have the best tariff: none of these offers would cost you less. We'll tell you if that changes.",
  basis_one: "{{count}} offer · {{hours}} hours from your meter",
  basis_other: "{{count}} offers · {{hours}} hours from your meter",
  billBasis_one: "{{count}} offer · {{consumption}} a year from your bills",
  billBasis_other: "{{count}} offers · {{consumption}} a year from your bills",
  gasBillBasis: "You use {{consumption}} a year, going by your bills",
  estimated: "Estimate",
  estimatedHint:
    "We spread your kWh over the hours like an average home. Your meter is more exact.",
  partlyEstimatedHint: "We estimate another {{hours}} hours from your bills.",
  penalty:
    "You have an exit penalty until {{date}}. Switching earlier may cost you a fee, which we don't take off the saving.",
  partialData: "Partial data",
  partialDataHint:
    "We work out the year from {{days}} days. Twelve months give a more reliable result.",
  saves: "You save {{amount}}",
  costsMore: "{{amount}} more",
  method: "We rank by first-year cost alone. Every amount includes taxes.",
  powerBasis: "We use your current contracted power for the whole period.",
  ratesExpired:
    "One regulated value is the last we know of, in force until {{date}}.",
  filterLabel: "Offer type",
  filters: {
    advanced: "Special hours",
    indexed: "Indexed",
    regulated: "Regulated",
    promotion: "With a promotion",
    all: "All",
    fixed: "Fixed price",
    tou: "Time of use",
    surplus: "Pay for surplus",
    special: "Special discount",
  },
  types: {
    advanced: "Special hours",
    indexed: "Indexed",
    regulated: "Regulated tariff",
    fixed: "Fixed price",
    tou: "Time of use",
  },
  badges: {
    virtual_battery: "Virtual battery",
    loses_social_discount: "Loses the social discount",
    intro_price: "Introductory price",
    minimum_term: "Minimum term",
    new_customers_only: "New customers only",
    promotion: "Promotion",
    current: "Your tariff",
    second_home: "Second home",
    seasonal: "Seasonal",
    solar: "Solar",
    electric_vehicle: "Electric car",
    surplus_price_unknown: "No known surplus price",
  },
  split: { fixed: "Fixed", energy: "Energy", surplus: "Surplus" },
  reasons: {
    market_price:
      "At market prices, your energy would have cost {{percent}} less than with a typical offer.",
    special_hours:
      "The best offer's cheap hours match yours: your energy costs {{percent}} less than with a typical offer.",
    low_gas_price:
      "The gas you use is {{percent}} of your bill, so a low price per kWh suits you.",
    off_peak_use:
      "{{percent}} of your use is off-peak, so a time-of-use tariff suits you.",
    daytime_use:
      "{{percent}} of your use is outside off-peak hours, so one low price all day suits you.",
    low_fixed_cost:
      "With your use, low fixed charges pay off: they are {{percent}} of the best offer's cost.",
    surplus:
      "The best offer pays well for your surplus, which takes {{percent}} off your bill.",
  },
  noOffers: {
    title: "No offers for you right now",
    message:
      "No offer in the catalogue accepts this supply. Check its details or come back later.",
  },
  missing: {
    annual_gas_kwh: {
      title: "We need your annual gas consumption",
      message:
        "Gas use differs a lot between winter and summer, so we need a whole year's kWh. Enter them, or add the last 12 months' bills under Bills.",
      action: "Add my consumption",
    },
    market_prices: {
      title: "We can't price your tariff yet",
      message:
        "We're missing hourly market prices. Until they arrive, you can enter the average prices from your bill.",
      action: "Enter my prices",
    },
    consumption: {
      title: "We need your consumption to compare",
      message:
        "One bill is enough. So are 30 days of hourly consumption, from your meter or a file.",
    },
    current_tariff: {
      title: "Tell us your tariff to see the saving",
      message: "Without your current prices we can't tell what you would save.",
      action: "Add my tariff",
    },
    current_surplus_price: {
      title: "We need your surplus price",
      message:
        "We don't know what you're paid for it. Copy it from your bill to see the saving.",
      action: "Add the price",
    },
    export_readings: {
      title: "We need your surplus readings",
      message:
        "These costs leave out what you export to the grid, so we can't work out your saving yet.",
    },
  },
  errors: {
    market_prices_missing:
      "Over 10% of the hourly market prices are missing, and we won't give you a wrong figure.",
    consumption_missing: "There isn't enough consumption to work this out.",
    rate_missing:
      "A regulated value is missing and we won't give you a wrong figure. Try again later.",
  },
};
