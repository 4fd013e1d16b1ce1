import { screen, waitFor } from "@testing-library/react-native";

import { fakeSecureStorage } from "@/dev/fakes/secure-storage";
import { createErrorResponse } from "@/dev/in-memory-api";
import {
  loadInverterCredentials,
  saveInverterCredentials,
} from "@/lib/inverter-credentials";
import { fillField, pressControl } from "@/tests/support/render-app";
import { LIVE_ROUTE, openSolarTab } from "@/tests/support/render-solar";
import { buildLive } from "@/tests/support/solar-factories";

const CREDENTIALS = { maker: "solax", token: "key-1", serial_number: "SW1" };

function loadCredentials() {
  return loadInverterCredentials(fakeSecureStorage, "supply-1");
}

async function fillSolaxForm(response) {
  const { api } = await openSolarTab({ "POST /solar-links": response });
  await pressControl("Conectar mi inversor");
  await fillField("Contraseña de API", "typed-for-huawei");
  await pressControl("SolaX", "radio");
  await fillField("Clave de API", "key-1");
  await fillField("Número de serie", "SW1");
  return api;
}

test("linking sends and stores only the chosen maker's credentials", async () => {
  const api = await fillSolaxForm(buildLive());
  api.routes[LIVE_ROUTE] = buildLive();

  await pressControl("Probar y conectar");

  await screen.findByText("Inversor conectado.");
  expect(api.listRequests("POST /solar-links")[0].body).toEqual({
    supply_id: "supply-1",
    ...CREDENTIALS,
  });
  expect(await loadCredentials()).toEqual(CREDENTIALS);
});

test("refused credentials stay in the form and are not stored", async () => {
  await fillSolaxForm(createErrorResponse(400, "inverter_credentials_refused"));

  await pressControl("Probar y conectar");

  await screen.findByText(/no acepta estos datos/);
  expect(screen.getByDisplayValue("key-1")).toBeOnTheScreen();
  expect(await loadCredentials()).toBeNull();
});

test("empty required fields are marked", async () => {
  await openSolarTab();
  await pressControl("Conectar mi inversor");

  await pressControl("Probar y conectar");

  expect(await screen.findAllByText("Falta este dato.")).toHaveLength(2);
});

test("relinking after a refusal starts from the phone's copy", async () => {
  await saveInverterCredentials(fakeSecureStorage, "supply-1", CREDENTIALS);
  await openSolarTab({ [LIVE_ROUTE]: buildLive({ status: "auth_failed" }) });

  await pressControl("Volver a conectar");

  expect(await screen.findByDisplayValue("SW1")).toBeOnTheScreen();
});

test("unlinking erases the phone's copy", async () => {
  await saveInverterCredentials(fakeSecureStorage, "supply-1", CREDENTIALS);
  const { api } = await openSolarTab({
    [LIVE_ROUTE]: buildLive(),
    "DELETE /solar-links/{link_id}": null,
  });
  await pressControl("Desconectar inversor");
  api.routes[LIVE_ROUTE] = { link: null };

  await pressControl("Desconectar");

  await screen.findByText("Mira tus placas en directo");
  await waitFor(async () => expect(await loadCredentials()).toBeNull());
});
