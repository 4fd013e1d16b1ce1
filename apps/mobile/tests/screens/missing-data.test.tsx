import { screen } from "@testing-library/react-native";

import {
  buildComparison,
  buildSupply,
  buildTariff,
} from "@/tests/support/factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";
import { openSolarTab } from "@/tests/support/render-solar";

const UPDATE_ROUTE = "PATCH /supplies/{supply_id}";

async function openPrompt(missingData, supply) {
  const { api } = await renderApp({
    routes: {
      "GET /supplies/{supply_id}": supply,
      "POST /comparisons": buildComparison({ missing_data: missingData }),
      [UPDATE_ROUTE]: supply,
    },
  });
  await pressControl(/Casa/);
  return api;
}

async function saveSupply(api) {
  await pressControl("Guardar");
  await screen.findByRole("tab", { name: "Comparar" });
  return api.listRequests(UPDATE_ROUTE)[0].body;
}

test("annual gas consumption is saved while the tariff stays unknown", async () => {
  const api = await openPrompt(
    "annual_gas_kwh",
    buildSupply({ kind: "gas", current_tariff: null }),
  );
  await pressControl("Indicar mi consumo");

  await fillField("Consumo de un año (kWh)", "3200");

  expect(await saveSupply(api)).toMatchObject({
    annual_gas_kwh: 3200,
    current_tariff_id: null,
  });
});

test("adding the surplus price keeps the other typed prices", async () => {
  const api = await openPrompt(
    "current_surplus_price",
    buildSupply({ current_prices: buildTariff() }),
  );
  await pressControl("Añadir el precio");

  await fillField("Excedentes (€/kWh)", "0,06");

  expect((await saveSupply(api)).current_prices).toMatchObject({
    energy_price_p1: 0.15,
    surplus_price: 0.06,
  });
});

test("an indexed tariff does not prefill the energy price", async () => {
  const tariff = buildTariff({ type: "indexed", energy_price_p1: 0 });
  await openPrompt("market_prices", buildSupply({ current_tariff: tariff }));

  await pressControl("Escribir mis precios");

  expect(await screen.findByLabelText("Energía (€/kWh)")).toHaveDisplayValue(
    "",
  );
});

test("a tariff entered from the solar designer returns to the designer", async () => {
  await openSolarTab({
    "POST /supplies/{supply_id}/solar-simulations": {
      missing_data: "current_tariff",
      estimate: null,
    },
    "GET /supplies/{supply_id}/solar-designs": [],
    [UPDATE_ROUTE]: buildSupply(),
  });
  await pressControl("Simulador", "radio");
  await pressControl("Indicar mi tarifa");

  await pressControl("Guardar");

  expect(await screen.findByRole("radio", { name: "Simulador" })).toBeChecked();
});
