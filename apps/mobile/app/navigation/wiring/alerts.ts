export type AlertsParams = Record<never, never>;

/** Route name to screen component. */
export const alertsScreens = {};
