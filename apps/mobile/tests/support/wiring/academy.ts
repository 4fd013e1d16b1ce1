/** Routes that every renderApp call answers. */
export const academyRoutes = {};

/** Services that every renderApp call gets. */
export function createAcademyServices() {
  return {};
}
