export const solar = { tab: "Solar" };
