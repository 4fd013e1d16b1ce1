export const academy = { tab: "Aprende" };
