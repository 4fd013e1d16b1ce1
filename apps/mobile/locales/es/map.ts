export const map = { tab: "Mapa" };
