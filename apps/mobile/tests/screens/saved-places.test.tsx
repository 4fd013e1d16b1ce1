import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import { buildSavedPlace } from "@/lib/stations/saved-places";
import { unmountOncePersisted } from "@/tests/support/persisted-cache";
import { pressControl } from "@/tests/support/render-app";
import { renderMap } from "@/tests/support/render-map";
import { buildCharger } from "@/tests/support/station-factories";

const PLACE = buildSavedPlace(buildCharger());
const PUT_ROUTE = "PUT /saved-places/{kind}/{external_id}";

function createPlaceRoutes({ isSaved }) {
  return {
    "GET /saved-places": () => (isSaved ? [PLACE] : []),
    [PUT_ROUTE]() {
      isSaved = true;
      return null;
    },
    "DELETE /saved-places/{kind}/{external_id}"() {
      isSaved = false;
      return null;
    },
  };
}

test("a starred charger is listed under saved places offline", async () => {
  const { setOnline } = await renderMap({
    routes: createPlaceRoutes({ isSaved: false }),
  });
  await pressControl("Cargadores", "radio");

  await pressControl("Guardar Parking del Faro");
  setOnline(false);
  await pressControl("Lugares guardados");

  await screen.findByRole("heading", { name: "Lugares guardados" });
  expect(screen.getByText("Parking del Faro")).toBeOnTheScreen();
});

test("a saved charger opens after an offline restart", async () => {
  await renderMap({ routes: createPlaceRoutes({ isSaved: true }) });
  await unmountOncePersisted("Parking del Faro");

  await renderMap({ isOnline: false });
  await pressControl("Lugares guardados");
  await pressControl(/Calle del Faro/);

  expect(await screen.findByText("Operador: Voltia")).toBeOnTheScreen();
});

test("the star fills before the server answers", async () => {
  let respond = _body => {};
  await renderMap({
    routes: {
      [PUT_ROUTE]: () =>
        new Promise(resolve => {
          respond = resolve;
        }),
    },
  });

  await pressControl("Guardar Petrofaro");

  expect(
    await screen.findByLabelText("Quitar Petrofaro de guardados"),
  ).toBeOnTheScreen();
  respond(null);
});

test("a refused save empties the star and gives the reason", async () => {
  const refuseSave = () =>
    createErrorResponse(409, "saved_place_limit", {
      params: { max_count: 100 },
    });
  await renderMap({ routes: { [PUT_ROUTE]: refuseSave } });

  await pressControl("Guardar Petrofaro");

  expect(await screen.findByText(/Ya tienes 100 lugares/)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Guardar Petrofaro")).toBeOnTheScreen();
});

test("removing the last place shows the empty state", async () => {
  await renderMap({ routes: createPlaceRoutes({ isSaved: true }) });
  await pressControl("Lugares guardados");

  await pressControl("Quitar Parking del Faro de guardados");

  expect(
    await screen.findByText("Aún no has guardado ninguno"),
  ).toBeOnTheScreen();
});

test("a saved station that left the data is listed and marked", async () => {
  await renderMap({
    routes: { "GET /saved-places": [{ ...PLACE, station: null }] },
  });

  await pressControl("Lugares guardados");

  expect(await screen.findByText("Parking del Faro")).toBeOnTheScreen();
  expect(screen.getByText("Ya no aparece")).toBeOnTheScreen();
});
