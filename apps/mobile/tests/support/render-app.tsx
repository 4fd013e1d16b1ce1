import { act, render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/app/root";
import { fakeSecureStorage } from "@/dev/fakes/secure-storage";
import { InMemoryApi } from "@/dev/in-memory-api";
import { TOKENS_KEY } from "@/lib/session";

import {
  ACCOUNT,
  buildBreakdown,
  buildComparison,
  buildSupply,
  buildSupplySummary,
  buildTariff,
  TOKENS,
} from "./factories";
import { academyRoutes, createAcademyServices } from "./wiring/academy";
import { alertsRoutes, createAlertsServices } from "./wiring/alerts";
import { billsRoutes, createBillsServices } from "./wiring/bills";
import { createMetersServices, metersRoutes } from "./wiring/meters";
import { createSolarServices, solarRoutes } from "./wiring/solar";
import { createStationsServices, stationsRoutes } from "./wiring/stations";

const DEFAULT_ROUTES = {
  "GET /account": ACCOUNT,
  "GET /summary": { supplies: [buildSupplySummary()] },
  "GET /market-prices": [],
  "GET /tariffs": [
    buildTariff(),
    buildTariff({
      id: "tariff-2",
      supplier: "Ficticia Luz",
      name: "Tres Periodos",
    }),
  ],
  "GET /supplies/{supply_id}": buildSupply(),
  "POST /comparisons": buildComparison(),
  "GET /supplies/{supply_id}/offers/{tariff_id}": buildBreakdown(),
  ...billsRoutes,
  ...metersRoutes,
  ...alertsRoutes,
  ...solarRoutes,
  ...stationsRoutes,
  ...academyRoutes,
};

/** Renders the whole app on an in-memory API. `routes` and `services` override the defaults. */
export async function renderApp({
  routes = {},
  services = {},
  isSignedIn = true,
  isOnline = true,
} = {}) {
  if (isSignedIn)
    await fakeSecureStorage.setItem(TOKENS_KEY, JSON.stringify(TOKENS));
  const api = new InMemoryApi({ ...DEFAULT_ROUTES, ...routes });
  let notifyConnectivity = _isOnline => {};
  const connectivity = {
    addListener(listener) {
      notifyConnectivity = listener;
      listener(isOnline);
      return () => {};
    },
  };
  render(
    <App
      services={{
        apiUrl: "http://api.test",
        fetch: api.fetch,
        secureStorage: fakeSecureStorage,
        connectivity,
        ...createBillsServices(),
        ...createMetersServices(),
        ...createAlertsServices(),
        ...createSolarServices(),
        ...createStationsServices(),
        ...createAcademyServices(),
        ...services,
      }}
    />,
  );
  await screen.findByText("Tarifaro");
  return { api, setOnline: value => act(() => notifyConnectivity(value)) };
}

export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
