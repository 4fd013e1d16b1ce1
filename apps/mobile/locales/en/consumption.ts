export const consumption = { tab: "Usage" };
