export const power = { tab: "Potencia" };
