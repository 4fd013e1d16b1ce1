export const bills = { tab: "Bills" };
