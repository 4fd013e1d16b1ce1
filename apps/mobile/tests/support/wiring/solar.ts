/** Routes that every renderApp call answers. */
export const solarRoutes = {};

/** Services that every renderApp call gets. */
export function createSolarServices() {
  return {};
}
