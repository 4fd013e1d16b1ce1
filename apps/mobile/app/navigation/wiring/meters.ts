export type MetersParams = { MeterLink: { supplyId: string } };

/** Route name to screen component. */
export const metersScreens = {};
