/** Routes that every renderApp call answers. */
export const metersRoutes = {};

/** Services that every renderApp call gets. */
export function createMetersServices() {
  return {};
}
