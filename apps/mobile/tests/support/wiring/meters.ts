import { buildMeterState } from "../meter-factories";

/** Routes that every renderApp call answers. */
export const metersRoutes = {
  "GET /supplies/{supply_id}/meter": buildMeterState(),
};

/** Services that every renderApp call gets. */
export function createMetersServices() {
  return {};
}
