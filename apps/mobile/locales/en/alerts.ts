export const alerts = {
  title: "Alerts",
  bell: "Alerts, {{count}} unread",
  unreadCount: "{{count}} unread",
  unread: "New",
  markAllRead: "Mark all as read",
  saving: "Save {{amount}} a year",
  offerEnded: "This offer has ended",
  footnote:
    "Each saving is as of the day of the alert. Open the offer to see today's.",
  empty: {
    title: "No alerts yet",
    message:
      "Every night we compare your supplies with every offer. If one is worth your while, you'll see it here.",
  },
  notification: {
    title: "You could save €{{savingEur, number}} a year",
    body: "{{supply}}: {{tariff}} from {{supplier}} is cheaper than your tariff.",
  },
  permission: {
    title: "Notifications are off",
    message:
      "Your alerts will still appear here, but you'll only see them when you open the app.",
    request: "Turn on notifications",
  },
  threshold: {
    title: "When to alert you",
    summary: "If you'd save {{amount}} or more a year",
    question: "What saving makes a switch worth it?",
    label: "Minimum saving (€ a year)",
    invalid: "Enter a whole amount between 1 and 1000.",
    saved: "Saved. It applies from tonight.",
  },
  rules: {
    title: "How alerts work",
    nightly: "Every night we compare what you use with every offer.",
    weekly: "You get at most one alert a week for each supply.",
    hourlyPrices:
      "If an offer's price changes every hour, it must also save you that much at the prices of the last 90 days.",
  },
};
