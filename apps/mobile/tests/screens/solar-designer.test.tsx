import { screen, waitFor } from "@testing-library/react-native";

import { buildOffer } from "@/tests/support/factories";
import { fillField, pressControl } from "@/tests/support/render-app";
import { openSolarTab } from "@/tests/support/render-solar";
import {
  buildSimulation,
  buildSolarSaving,
} from "@/tests/support/solar-factories";

const SIMULATION_ROUTE = "POST /supplies/{supply_id}/solar-simulations";
const LIST_ROUTE = "GET /supplies/{supply_id}/solar-designs";
const CREATE_ROUTE = "POST /supplies/{supply_id}/solar-designs";
const INSTALLATION = {
  kwp: 5,
  tilt: 20,
  azimuth: 135,
  battery_kwh: 10,
  cost_eur: 12000,
};
const DESIGN = {
  id: "design-1",
  ...INSTALLATION,
  results: {
    production_kwh: 7500,
    baseline_eur: 912,
    saving_eur: 600,
    payback_years: 20,
    is_best_case: false,
  },
  calculated_at: "2027-01-08T10:00:00Z",
};

async function openDesigner(simulation = buildSimulation()) {
  const { api } = await openSolarTab({
    [SIMULATION_ROUTE]: simulation,
    [LIST_ROUTE]: [DESIGN],
    [CREATE_ROUTE]: DESIGN,
    "DELETE /solar-designs/{design_id}": null,
  });
  await pressControl("Simulador", "radio");
  return api;
}

function waitForBody(api, route, expected) {
  return waitFor(() =>
    expect(api.listRequests(route).at(-1).body).toMatchObject(expected),
  );
}

test("the designer shows payback, production, self-consumption and the best offer", async () => {
  await openDesigner();

  expect(
    await screen.findByText(/4500 €, recuperas la inversión en 10 años/),
  ).toBeOnTheScreen();
  for (const text of [
    "4900 kWh",
    "30 %",
    "3430 kWh",
    "Tres Periodos",
    "278 €",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [
    "pays back only after a switch",
    { current_tariff: buildSolarSaving({ payback_years: null }) },
    /podrías recuperarla en 16,2 años/,
  ],
  [
    "never pays back",
    { current_tariff: buildSolarSaving({ payback_years: null }) },
    /no recuperas la inversión/,
  ],
  [
    "has a battery",
    { current_tariff: buildSolarSaving({ battery_saving_eur: 95 }) },
    /la batería aporta 95 €/,
  ],
  [
    "extends an exporting supply",
    { already_exports: true },
    /ya vierte energía/,
  ],
])("a design that %s says so", async (_description, overrides, expected) => {
  await openDesigner(buildSimulation(overrides));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("hours estimated from a bill give a best case and ask for the meter", async () => {
  await openDesigner(buildSimulation({ is_best_case: true }));

  expect(
    await screen.findByText(/^En el mejor de los casos/),
  ).toBeOnTheScreen();
  expect(screen.getByText("Hasta 30 %")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Conectar mi contador" }),
  ).toBeEnabled();
});

test("a supply without consumption is asked for it", async () => {
  await openDesigner({ missing_data: "consumption", estimate: null });

  expect(
    await screen.findByText("Falta tu consumo para simular"),
  ).toBeOnTheScreen();
});

test("a changed input is simulated", async () => {
  const api = await openDesigner();

  await pressControl("Subir: Batería");

  await waitForBody(api, SIMULATION_ROUTE, { battery_kwh: 0.5 });
});

test("saving keeps the thousands of the typed cost", async () => {
  const api = await openDesigner();
  await fillField("Coste de la instalación (€)", "5.200");

  await pressControl("Guardar simulación");

  await waitForBody(api, CREATE_ROUTE, { kwp: 3, cost_eur: 5200 });
});

test("a saved design reopens with its inputs", async () => {
  const api = await openDesigner();

  await pressControl(/con batería de 10/);

  await waitForBody(api, SIMULATION_ROUTE, INSTALLATION);
});

test("a deleted design leaves the list", async () => {
  const api = await openDesigner();
  await pressControl(/con batería de 10/);
  await pressControl("Eliminar simulación");
  api.routes[LIST_ROUTE] = [];

  await pressControl("Eliminar");

  await screen.findByRole("radio", { name: "Simulador" });
  await waitFor(() =>
    expect(screen.queryByText("Simulaciones guardadas")).toBeNull(),
  );
});

test("a switch is not proposed if the current tariff stays cheaper", async () => {
  const currentTariff = buildSolarSaving({
    offer: buildOffer({ annual_eur: 250 }),
    payback_years: null,
  });

  await openDesigner(buildSimulation({ current_tariff: currentTariff }));

  await screen.findByText(/no recuperas la inversión/);
  expect(screen.queryByText(/la mejor oferta/)).toBeNull();
});
