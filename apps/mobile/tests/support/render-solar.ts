import { FakeSocketServer } from "@/dev/fakes/socket-server";

import { buildSupply } from "./factories";
import { pressControl, renderApp } from "./render-app";

export const LIVE_ROUTE = "GET /supplies/{supply_id}/solar-live";

/** Renders the app on its Solar tab. The supply has no inverter unless `routes` gives it one. */
export async function openSolarTab(routes = {}) {
  const server = new FakeSocketServer();
  const app = await renderApp({
    routes: {
      "GET /supplies": [buildSupply()],
      [LIVE_ROUTE]: { link: null },
      ...routes,
    },
    services: {
      openSocket: (url, events) =>
        (url.endsWith("/solar-live")
          ? server
          : new FakeSocketServer()
        ).openSocket(url, events),
    },
  });
  await pressControl("Solar", "tab");
  return { ...app, server };
}
