export const bills = {
  tab: "Bills",
  title: "Bill",
  add: "Add a bill",
  edit: "Edit bill",
  saved: "Bill saved.",
  latest: "Your latest bill",
  total: "Total, with taxes",
  until: "To {{date}}",
  usage_one: "{{energy}} in {{count}}\u00a0day",
  usage_other: "{{energy}} in {{count}}\u00a0days",
  contract: "Contract",
  adjustment: "Corrects another bill",
  adjustmentHint:
    "This bill corrects or cancels another. We keep it, but don't use it to compare.",
  periods: {
    p1: "Peak, P1",
    p2: "Mid, P2",
    p3: "Off-peak, P3",
  },
  empty: {
    title: "No bills yet",
    electricity:
      "Keep them here. We use them to compare tariffs, and check that they match your meter.",
    gas: "Keep them here. A whole year of them gives us your annual consumption.",
  },
  form: {
    period_start: "From",
    period_end: "To",
    total_eur: "Bill total (€)",
    energy_kwh: "Consumption (kWh)",
    contract_end: "Contract end",
    penalty_end: "Exit penalty until",
    split: "Consumption by period (kWh)",
    splitHint:
      "Optional. Peak is the expensive hours; off-peak is nights and weekends.",
    contractHint:
      "Optional. If leaving has a penalty, we remind you when you compare.",
    datePlaceholder: "dd/mm/yyyy",
    dateRequired: "Enter a date, such as 30/11/2026.",
    amountRequired: "Enter a number.",
  },
  check: {
    matches: "Matches your meter",
    differs: "Doesn't match your meter",
    billed: "On the bill",
    metered: "On your meter",
    over: "You were billed {{energy}} too much.",
    under: "You were billed {{energy}} too little.",
    worth: "That is about {{amount}} with taxes.",
    rounding: "Bills round to whole kWh, so a small difference is normal.",
    advice:
      "It may be an estimated reading that a later bill will correct. Check the dates and, if they are right, ask your supplier.",
    missingTitle: "Are you billed for what you use?",
    missingMessage:
      "We'll check once we have your meter's readings for this whole period.",
  },
  details: {
    title: "Details",
    surplus: "Surplus",
    demandP1: "Year's top demand, peak",
    demandP2: "Year's top demand, off-peak",
  },
  file: {
    title: "Original bill",
    view: "View the bill",
    download: "Download",
    share: "Share",
    stored: "It's on your phone and opens offline.",
    notStored: "Download it to open it offline.",
  },
  viewer: {
    page: "Page {{pageNumber}} of {{pageCount}}",
    previous: "Previous page",
    next: "Next page",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
  },
  delete: {
    action: "Delete bill",
    title: "Delete this bill?",
    message:
      "We'll delete its file and the consumption we estimated from it. This can't be undone.",
    done: "Bill deleted.",
  },
  errors: {
    bill_duplicate:
      "You already have a bill for this period. Find it under Bills.",
    bill_of_other_supply:
      "This bill belongs to another supply: its CUPS or type differs.",
    bill_period_invalid:
      "Check the dates: the end comes after the start, by {{max_day_count}} days at most.",
    bill_period_out_of_range:
      "Check the dates: the period is in the future or too old.",
    bill_energy_implausible:
      "A home can't use that much in those days. Check the kWh and the dates.",
    bill_energy_split_invalid:
      "The three periods must add up to the consumption. Correct them or leave all three empty.",
  },
};
