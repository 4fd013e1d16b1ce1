export type SolarParams = Record<never, never>;

/** Route name to screen component. */
export const solarScreens = {};
