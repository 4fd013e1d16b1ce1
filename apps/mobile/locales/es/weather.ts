export const weather = { tab: "Tiempo" };
