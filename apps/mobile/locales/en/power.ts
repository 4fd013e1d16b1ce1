export const power = {
  tab: "Power",
  contracted: "Contracted: {{power}}",
  recommended: "Recommended power",
  covering: "To cover your peaks too",
  andOffPeak: "and {{power}} off-peak",
  change: {
    none: "It is what you already have.",
    feeOnly: "The change costs {{fee}}.",
    saving: "You save {{amount}} a year; the change costs {{fee}}.",
    extraCost: "You pay {{amount}} more a year; the change costs {{fee}}.",
  },
  fromMaximumDemand:
    "This rests on the maximum demand that your meter registered. With 30 days of hourly readings we can be more precise.",
  partial:
    "We have only {{days}} measured days. If your winter or summer is missing, you may need more power.",
  noAdvice: {
    title: "We need to see your peaks",
    message:
      "To recommend a power we need 30 days of meter readings, or the QR code of a recent bill with your maximum demand. Estimated consumption won't do.",
  },
  calculator: "Try another power",
  periods: {
    p1: "Peak and mid-peak",
    p2: "Off-peak",
  },
  hourlyPeak: "Highest hour: {{power}}",
  maximumDemand: "Meter's peak: {{power}}",
  annualSaving: "Annual saving",
  annualExtraCost: "Extra cost a year",
  fee: "One-off fee",
  withTaxes: "Taxes included.",
  payback_one: "With taxes. You recover the fee in {{count}}\u00a0month.",
  payback_other: "With taxes. You recover the fee in {{count}}\u00a0months.",
  calculating: "Calculating…",
  needsConnection:
    "Offline, we can price a change to only one period at a time.",
  exceeded_one:
    "You would have exceeded it for {{hours}}\u00a0hour: your power could trip.",
  exceeded_other:
    "You would have exceeded it for {{hours}}\u00a0hours: your power could trip.",
  belowMaximumDemand:
    "Your meter registered a short peak above this power: your power could trip.",
  hoursUnknown:
    "Without meter readings we can't tell for how many hours you would exceed it.",
  neverExceeded:
    "No hour in {{days}}\u00a0days would have exceeded it, though a peak of a few minutes can be higher.",
  peaks: {
    title: "Your peak in each month",
    summary: "Highest hour: {{power}}",
    above: "Above the chosen power",
    within: "Within it",
    hint: "The line marks the chosen power. Tap a month to see its peaks.",
    month: "In {{month}}: {{p1}} at peak and mid-peak hours, {{p2}} off-peak.",
  },
  howTo: {
    title: "How to change it",
    description:
      "Contracted power limits how many appliances you can run at once, and you pay for it even if you use nothing. Off-peak power applies from midnight to 8:00, at weekends and on national holidays.",
    steps: [
      "Ask your supplier for the change. We never contact them for you.",
      "You pay the fee once, on a bill. For an increase on a contract over 20 years old, {{fee}} is added for an inspection.",
      "Take your time: the distributor may refuse another change for 12 months.",
    ],
  },
};
