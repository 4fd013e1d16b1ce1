export type MetersParams = Record<never, never>;

/** Route name to screen component. */
export const metersScreens = {};
