import { screen, userEvent } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import { buildSupply, buildTariff } from "@/tests/support/factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";

async function fillNewSupply(routes = {}) {
  const app = await renderApp({
    routes: { "POST /supplies": buildSupply(), ...routes },
  });
  await pressControl("Añadir");
  await fillField("Nombre", "Piso");
  await fillField("CUPS", "es 0021 0000 0000 0001 rk");
  await fillField("Código postal", "28001");
  await fillField("Punta, P1 (kW)", "4,6");
  return app;
}

async function saveSupply(api) {
  await pressControl("Guardar");
  await screen.findByText(/Ahora pagas/);
  return api.listRequests("POST /supplies")[0].body;
}

test("wrong CUPS check letters show an inline error and disable Save", async () => {
  await renderApp();
  await pressControl("Añadir");

  await userEvent.type(screen.getByLabelText("CUPS"), "ES0291000000000001DX", {
    skipBlur: true,
  });

  expect(
    await screen.findByText(/letras de control no coinciden/),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Guardar" })).toBeDisabled();
});

test("a supply is saved with a tariff from the catalogue", async () => {
  const { api } = await fillNewSupply();
  await pressControl("Buscar mi tarifa");
  await fillField("Compañía o tarifa", "energia unico");
  await pressControl(/€\/kWh/);

  expect(await saveSupply(api)).toMatchObject({
    cups: "ES0021000000000001RK",
    power_p1_kw: 4.6,
    power_p2_kw: 4.6,
    current_tariff_id: "tariff-1",
  });
});

test("typed prices are sent with their power price unit", async () => {
  const { api } = await fillNewSupply();
  await pressControl("Mis precios", "radio");
  await fillField("Energía (€/kWh)", "0,1499");
  await pressControl("Año", "radio");
  await fillField("Potencia punta (€/kW)", "29.934");
  await fillField("Potencia valle (€/kW)", "2,955");

  expect((await saveSupply(api)).current_prices).toMatchObject({
    energy_price_p3: 0.1499,
    power_price_p1: 29.934,
    power_price_unit: "year",
  });
});

test("a refused save keeps the typed values", async () => {
  await fillNewSupply({
    "POST /supplies": () => createErrorResponse(409, "cups_duplicate"),
  });
  await pressControl("No la sé", "radio");

  await pressControl("Guardar");

  await screen.findByText("Ya tienes un suministro con este CUPS.");
  expect(screen.getByLabelText("Nombre")).toHaveDisplayValue("Piso");
});

test("going back from a changed form asks first", async () => {
  await fillNewSupply();

  await pressControl("Atrás");

  expect(await screen.findByText("¿Salir sin guardar?")).toBeOnTheScreen();
});

test("a supply is deleted after confirmation", async () => {
  const { api } = await renderApp({
    routes: { "DELETE /supplies/{supply_id}": null },
  });
  await pressControl(/Casa/);
  await pressControl("Editar suministro");
  await pressControl("Eliminar suministro");

  await pressControl("Eliminar");

  await screen.findByText("Suministro eliminado.");
  expect(api.listRequests("DELETE /supplies/{supply_id}")).toHaveLength(1);
});

test("a gas supply is saved with its annual consumption", async () => {
  const { api } = await fillNewSupply();
  await pressControl("Gas", "radio");
  await fillField("Consumo de un año (kWh)", "7.400");
  await pressControl("No la sé", "radio");

  expect(await saveSupply(api)).toMatchObject({
    kind: "gas",
    annual_gas_kwh: 7400,
  });
});

test("a PVPC user is asked about the social discount", async () => {
  const { api } = await fillNewSupply({
    "GET /tariffs": [buildTariff({ name: "PVPC", type: "regulated" })],
  });
  await pressControl("Buscar mi tarifa");
  await pressControl(/PVPC/);
  await pressControl("Vulnerable", "radio");
  await pressControl(/^Pensión mínima/, "radio");

  expect(await saveSupply(api)).toMatchObject({
    social_discount: "vulnerable",
    social_discount_limit_kwh: 2222,
  });
});

test("the rows of a gas tariff are distinguished by their band", async () => {
  const { api } = await fillNewSupply({
    "GET /tariffs": ["rl1", "rl2"].map(band =>
      buildTariff({ id: band, kind: "gas", gas_toll_band: band }),
    ),
  });
  await pressControl("Gas", "radio");
  await pressControl("Buscar mi tarifa");

  await pressControl(/de 5000 a 15.000/);

  expect((await saveSupply(api)).current_tariff_id).toBe("rl2");
});
