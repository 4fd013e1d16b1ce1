/** Routes that every renderApp call answers. */
export const alertsRoutes = {};

/** Services that every renderApp call gets. */
export function createAlertsServices() {
  return {};
}
