import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "@/tests/support/render-app";
import { LIVE_ROUTE, openSolarTab } from "@/tests/support/render-solar";
import { buildLive } from "@/tests/support/solar-factories";

async function openLive(overrides = {}) {
  const app = await openSolarTab({ [LIVE_ROUTE]: buildLive(overrides) });
  await screen.findByText("Producción");
  return app;
}

function advanceClock(minutes) {
  const nowMs = Date.now() + minutes * 60_000;
  jest.spyOn(Date, "now").mockReturnValue(nowMs);
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(true);
});

test("four gauges are filled, and turn stale after 15 minutes without data", async () => {
  await openLive();
  for (const name of [
    "Producción, 3,1 kW",
    "Consumo, 0,9 kW",
    "Batería, 84 %",
    "A la red, 1,4 kW",
  ]) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }

  advanceClock(14);
  await screen.findByText("Hace 14 min");
  expect(screen.queryByText("Sin actualizar")).toBeNull();
  advanceClock(1);

  expect(await screen.findAllByText("Sin actualizar")).toHaveLength(4);
});

test("an absent battery is not shown as zero", async () => {
  await openLive({ battery_pct: null, pv_w: 0 });

  expect(screen.getByLabelText("Batería, sin dato")).toBeOnTheScreen();
  expect(screen.getByLabelText("Producción, 0 kW")).toBeOnTheScreen();
});

test("a reading from the socket updates the gauges", async () => {
  const { server } = await openLive();

  server.sendMessage({ type: "solar_live", live: buildLive({ grid_w: 250 }) });

  expect(await screen.findByLabelText("De la red, 0,25 kW")).toBeOnTheScreen();
});

test("leaving the tab closes the socket", async () => {
  const { server } = await openLive();

  await pressControl("Inicio", "tab");

  expect(server.connections.map(({ isOpen }) => isOpen)).toEqual([false]);
});

test("leaving the app closes the socket", async () => {
  const { server } = await openLive();

  act(() => focusManager.setFocused(false));

  expect(server.connections.map(({ isOpen }) => isOpen)).toEqual([false]);
});

test("an unreachable maker keeps the last reading on screen", async () => {
  await openLive({ status: "unreachable" });

  expect(screen.getByText(/no nos envía lecturas/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Producción, 3,1 kW")).toBeOnTheScreen();
});

test.each([
  [164, "12:00 · Producción 3,1 kW · Consumo 0,9 kW"],
  [100, "No hay lecturas de ese momento."],
])("a touch at x = %i on the chart shows %s", async (locationX, expected) => {
  await openLive();
  const chart = screen.getByLabelText(/Toca el gráfico/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 296 } } });

  fireEvent(chart, "responderRelease", { nativeEvent: { locationX } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("an account without an electricity supply is asked to add one", async () => {
  await openSolarTab({ "GET /supplies": [] });

  expect(
    await screen.findByRole("button", { name: "Añadir un suministro" }),
  ).toBeEnabled();
});
