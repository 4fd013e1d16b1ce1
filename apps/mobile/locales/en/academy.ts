export const academy = { tab: "Learn" };
