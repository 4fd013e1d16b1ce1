export type BillsParams = Record<never, never>;

/** Route name to screen component. */
export const billsScreens = {};
