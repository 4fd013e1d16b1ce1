export const power = { tab: "Power" };
