export const map = { tab: "Map" };
