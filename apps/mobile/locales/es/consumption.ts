export const consumption = { tab: "Consumo" };
