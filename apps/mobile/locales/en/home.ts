export const home = {
  tab: "Home",
  totalSaving: "With the best tariffs you would save",
  supplies: "Your supplies",
  add: "Add",
  tariffUnknown: "Tariff not set",
  typedPrices: "Prices from your bill",
  monthCost: "Cost in {{month}}",
  saving: "You can save",
  alreadyBest: "Already the best",
  welcome: {
    title: "Are you overpaying for electricity or gas?",
    message: "Find out from what you really use.",
    addFirst: "Add your first supply",
  },
  steps: {
    provide: {
      title: "Upload your consumption",
      description: "With the file from your distributor",
    },
    compare: {
      title: "Compare hour by hour",
      description: "Every offer, with what you really use",
    },
    decide: {
      title: "You decide",
      description: "We never switch your supplier",
    },
  },
};
