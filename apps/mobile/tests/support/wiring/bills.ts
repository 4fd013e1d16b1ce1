/** Routes that every renderApp call answers. */
export const billsRoutes = {};

/** Services that every renderApp call gets. */
export function createBillsServices() {
  return {};
}
