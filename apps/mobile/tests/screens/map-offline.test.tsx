import { fireEvent, screen } from "@testing-library/react-native";

import { unmountOncePersisted } from "@/tests/support/persisted-cache";
import { pressControl } from "@/tests/support/render-app";
import { getMap, renderMap } from "@/tests/support/render-map";
import { createUnavailableResponse } from "@/tests/support/response-factories";
import { buildArea, buildFuelStation } from "@/tests/support/station-factories";

/** The clock is never restored, because the persister's throttle needs it to be monotonic. */
function advanceClock(minutes) {
  const now = Date.now() + minutes * 60_000;
  jest.spyOn(Date, "now").mockReturnValue(now);
}

test.each([
  [14, 0],
  [16, 1],
])(
  "a failed refresh after %i minutes shows the last data with %i stale marks",
  async (minutes, expectedCount) => {
    await renderMap();
    await unmountOncePersisted("Petrofaro");
    advanceClock(minutes);

    await renderMap({ routes: { "GET /stations": createUnavailableResponse } });

    await screen.findByText(/No hemos podido actualizar/);
    expect(screen.getByText("Petrofaro")).toBeOnTheScreen();
    expect(screen.queryAllByText("Sin actualizar")).toHaveLength(expectedCount);
  },
);

test("prices that the server has not updated for hours are marked stale", async () => {
  const station = buildFuelStation({ published_at: "2026-01-01T00:00:00Z" });

  await renderMap({ routes: { "GET /stations": buildArea([station]) } });

  expect(await screen.findByText("Sin actualizar")).toBeOnTheScreen();
});

test("a failed request does not list the stations of another area", async () => {
  const { api } = await renderMap();
  await screen.findByText("Petrofaro");
  api.routes["GET /stations"] = createUnavailableResponse;

  fireEvent(getMap(), "boundsChange", {
    south: 41,
    west: 2,
    north: 41.5,
    east: 2.5,
  });

  await screen.findByText("No hemos podido cargarlo");
  expect(screen.queryByText("Petrofaro")).toBeNull();
});

test("offline, another fuel does not show the last fuel's prices", async () => {
  const { setOnline } = await renderMap();
  await screen.findByText("Petrofaro");
  setOnline(false);

  await pressControl("Carburante: Gasolina 95");
  await pressControl("Diésel", "radio");

  expect(screen.queryByText(/1,599/)).toBeNull();
});
