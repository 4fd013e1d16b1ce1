export type BillsParams = { BillImport: { supplyId?: string } };

/** Route name to screen component. */
export const billsScreens = {};
