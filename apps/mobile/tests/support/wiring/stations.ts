/** Routes that every renderApp call answers. */
export const stationsRoutes = {};

/** Services that every renderApp call gets. */
export function createStationsServices() {
  return {};
}
