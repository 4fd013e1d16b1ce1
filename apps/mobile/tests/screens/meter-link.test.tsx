import { screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import {
  buildMeterLink,
  buildMeterState,
} from "@/tests/support/meter-factories";
import { fillField, pressControl } from "@/tests/support/render-app";
import { openSupplyTab } from "@/tests/support/supply-tabs";

const GET_METER = "GET /supplies/{supply_id}/meter";
const POST_LINK = "POST /supplies/{supply_id}/meter/links";
const POST_SYNC = "POST /supplies/{supply_id}/meter/syncs";
const DELETE_METER = "DELETE /supplies/{supply_id}/meter";

function buildState(status, link = {}) {
  return buildMeterState({ status, link: buildMeterLink(link) });
}

function openConsumption(meter) {
  return openSupplyTab("Consumo", {
    [GET_METER]: meter,
    "GET /consumption": { report: null },
  });
}

async function openMeter(meter) {
  const app = await openConsumption(meter);
  await pressControl(/Conectar mi contador|Ver la conexión/);
  return app;
}

function changeStateOn(api, route, nextState) {
  api.routes[route] = () => {
    api.routes[GET_METER] = nextState;
    return nextState;
  };
}

test("entering the ID number leads to the end date to authorise", async () => {
  const { api } = await openMeter(buildMeterState());
  changeStateOn(api, POST_LINK, buildState("pending"));

  await fillField("DNI o NIE del titular", "12345678Z");
  await pressControl("Continuar");

  expect(await screen.findByText("03/09/2028")).toBeOnTheScreen();
  expect(api.listRequests(POST_LINK)[0].body).toEqual({
    holder_nif: "12345678Z",
  });
});

test("a wrong check letter is shown beside the field", async () => {
  const { api } = await openMeter(buildMeterState());
  api.routes[POST_LINK] = () =>
    createErrorResponse(400, "holder_nif_invalid", { attr: "holder_nif" });

  await fillField("DNI o NIE del titular", "12345678A");
  await pressControl("Continuar");

  expect(await screen.findByRole("alert")).toHaveTextContent(/no es válido/);
});

test("a pending request says what to check", async () => {
  await openMeter(buildState("pending", { problem: "authorization_missing" }));

  expect(
    await screen.findByText(/Comprueba que el NIF.*acabado en 78Z/),
  ).toBeOnTheScreen();
});

test("a lost authorisation asks to authorise again", async () => {
  await openMeter(buildState("error", { problem: "authorization_lost" }));

  expect(
    await screen.findByRole("button", { name: "Autorizar de nuevo" }),
  ).toBeOnTheScreen();
});

test("an authorisation near its end asks for renewal", async () => {
  await openConsumption(buildState("linked", { needs_renewal: true }));

  expect(
    await screen.findByText("Renueva tu autorización de Datadis"),
  ).toBeOnTheScreen();
});

test("the first sync shows its progress", async () => {
  await openConsumption(
    buildState("linked", { is_running: true, synced_month_count: 5 }),
  );

  expect(await screen.findByText(/5 de 24 meses/)).toBeOnTheScreen();
});

test("a finished sync refreshes the comparison", async () => {
  const { api } = await openConsumption(
    buildState("linked", { is_running: true }),
  );

  api.routes[GET_METER] = {
    ...buildState("linked"),
    last_sync_at: "2027-01-08T10:00:00Z",
  };

  await waitFor(() =>
    expect(api.listRequests("POST /comparisons")).toHaveLength(2),
  );
});

test("syncing now shows that Datadis is being read", async () => {
  const { api } = await openMeter(buildState("linked"));
  changeStateOn(api, POST_SYNC, buildState("linked", { is_running: true }));

  await pressControl("Sincronizar ahora");

  expect(await screen.findByText("Consultando Datadis…")).toBeOnTheScreen();
});

test("syncing is disabled offline", async () => {
  const { setOnline } = await openMeter(buildState("linked"));

  await setOnline(false);

  expect(
    screen.getByRole("button", { name: "Sincronizar ahora" }),
  ).toBeDisabled();
});

test("disconnecting returns to the form after confirmation", async () => {
  const { api } = await openMeter(buildState("linked"));
  changeStateOn(api, DELETE_METER, buildMeterState());

  await pressControl("Desconectar el contador");
  await pressControl("Desconectar");

  expect(
    await screen.findByLabelText("DNI o NIE del titular"),
  ).toBeOnTheScreen();
});

test("a server without Datadis says so and offers the file import", async () => {
  await openConsumption(buildMeterState({ operator: null }));

  expect(
    await screen.findByText(/no está conectado con Datadis/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Importar un archivo" }),
  ).toBeEnabled();
});
