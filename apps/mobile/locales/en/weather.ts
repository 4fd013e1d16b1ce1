export const weather = { tab: "Weather" };
