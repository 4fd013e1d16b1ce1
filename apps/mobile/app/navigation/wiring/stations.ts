export type StationsParams = Record<never, never>;

/** Route name to screen component. */
export const stationsScreens = {};
