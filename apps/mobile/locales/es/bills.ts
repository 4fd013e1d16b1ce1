export const bills = { tab: "Facturas" };
