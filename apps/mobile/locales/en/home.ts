export const home = {
  tab: "Home",
  totalSaving: "With the best tariffs you would save",
  supplies: "Your supplies",
  add: "Add",
  tariffUnknown: "Tariff not set",
  typedPrices: "Prices from your bill",
  monthCost: "Cost in {{month}}",
  savingAtRisk:
    "This saving depends on the market. If it stays as in the last 90 days, that offer would cost more than yours.",
  estimatedMonthCost: "Estimate for {{month}}",
  saving: "You can save",
  alreadyBest: "Already the best",
  welcome: {
    title: "Are you overpaying for electricity or gas?",
    message: "Find out in a minute with your latest bill.",
    addFirst: "Add your first supply",
  },
  steps: {
    scan: {
      title: "Scan your bill",
      description: "We read your details from its QR code",
    },
    compare: {
      title: "Compare hour by hour",
      description: "Every offer, with what you really use",
    },
    alert: {
      title: "We let you know",
      description: "When a better tariff appears",
    },
  },
};
