import { FakeSocketServer } from "@/dev/fakes/socket-server";

/** Routes that every renderApp call answers. */
export const alertsRoutes = {};

/** Services that every renderApp call gets. */
export function createAlertsServices() {
  return { openSocket: new FakeSocketServer().openSocket };
}
