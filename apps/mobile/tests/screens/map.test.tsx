import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildSupply } from "@/tests/support/factories";
import { pressControl } from "@/tests/support/render-app";
import { getMap, renderMap } from "@/tests/support/render-map";
import { buildArea, buildFuelStation } from "@/tests/support/station-factories";

const SEVILLE_SUPPLY = buildSupply({ latitude: 37.39, longitude: -6 });
const MADRID = { lat: 40.4, lon: -3.7 };
const CHEAPER_STATION = buildFuelStation({
  external_id: "2",
  name: "Ahorroil",
  lat: 40.41,
  prices: [{ fuel: "gasoline_95", price_eur: 1.499 }],
});
const TWO_STATIONS = {
  "GET /stations": buildArea([buildFuelStation(), CHEAPER_STATION]),
};

async function expectLastQuery(api, expected) {
  await waitFor(() => {
    const { url } = api.listRequests("GET /stations").at(-1);
    expect(Object.fromEntries(url.searchParams)).toMatchObject(expected);
  });
}

async function findFirstCard() {
  return (await screen.findAllByRole("button", { name: /Calle del Faro/ }))[0];
}

test.each([
  ["the user's position", MADRID, [SEVILLE_SUPPLY], MADRID],
  [
    "the supply if location is denied",
    null,
    [SEVILLE_SUPPLY],
    { lat: 37.39, lon: -6 },
  ],
  [
    "the supply if the user is abroad",
    { lat: 51.5, lon: 0 },
    [SEVILLE_SUPPLY],
    { lat: 37.39, lon: -6 },
  ],
  ["Spain without location or supply", null, [], { lat: 40.2, lon: -2.6 }],
])("the map centres on %s", async (_name, userPosition, supplies, expected) => {
  await renderMap({ userPosition, routes: { "GET /supplies": supplies } });
  await screen.findByText("Petrofaro");

  await waitFor(() => expect(getMap().props.camera.center).toEqual(expected));
});

test("the list follows the visible area", async () => {
  const { api } = await renderMap();

  fireEvent(getMap(), "boundsChange", {
    south: 41,
    west: 2,
    north: 41.5,
    east: 2.5,
  });

  await expectLastQuery(api, {
    south: "41",
    west: "2",
    north: "41.5",
    east: "2.5",
  });
});

test("the cheapest station comes first and is marked", async () => {
  await renderMap({ routes: TWO_STATIONS });

  expect(await findFirstCard()).toHaveTextContent(
    /Ahorroil.*1,499\s€\/l.*La más barata/,
  );
});

test("sorting by distance puts the nearest station first", async () => {
  await renderMap({
    userPosition: { lat: 40.39, lon: -3.7 },
    routes: TWO_STATIONS,
  });

  await pressControl("Distancia", "radio");

  await waitFor(async () =>
    expect(await findFirstCard()).toHaveTextContent(/Petrofaro1,1\skm/),
  );
});

test("the server gets the user's position rounded to three decimals", async () => {
  const { api } = await renderMap({
    userPosition: { lat: 40.401234, lon: -3.705678 },
  });

  await pressControl("Distancia", "radio");

  await expectLastQuery(api, {
    order: "distance",
    lat: "40.401",
    lon: "-3.706",
  });
});

test("chargers are filtered by connector and minimum power", async () => {
  const { api } = await renderMap();
  await pressControl("Cargadores", "radio");

  await pressControl("Conector: Cualquiera");
  await pressControl("CCS2", "radio");
  await pressControl("Potencia mínima: Cualquiera");
  await pressControl(/Desde 50/, "radio");

  await expectLastQuery(api, {
    kind: "ev",
    connector: "ccs2",
    min_power_kw: "50",
  });
});

test("the fuel type is remembered after a restart", async () => {
  await renderMap();
  await pressControl("Carburante: Gasolina 95");
  await pressControl("Diésel", "radio");
  screen.unmount();

  const { api } = await renderMap();

  await expectLastQuery(api, { fuel: "diesel" });
});

test("a fuel marker opens its station with the address and the hours", async () => {
  await renderMap();

  await pressControl(/Gasolinera a 1,599\s€/);

  expect(await screen.findByText("28012 Madrid")).toBeOnTheScreen();
  expect(screen.getByText("De lunes a viernes")).toBeOnTheScreen();
  expect(screen.getByText("06:00–22:00")).toBeOnTheScreen();
});

test("a charger shows its connectors and no price", async () => {
  await renderMap();
  await pressControl("Cargadores", "radio");

  await pressControl(/Cargador de 150\skW/);

  expect(await screen.findByText("2 conectores")).toBeOnTheScreen();
  expect(screen.queryByText(/€/)).toBeNull();
});

test("a cluster zooms in by two levels", async () => {
  await renderMap({ routes: TWO_STATIONS });

  await pressControl(/2 gasolineras desde 1,499\s€/);

  expect(getMap().props.camera.zoom).toBeCloseTo(6.8);
});

test("a cluster of stations on one point opens as a list", async () => {
  const stations = [buildFuelStation(), { ...CHEAPER_STATION, ...MADRID }];
  await renderMap({ routes: { "GET /stations": buildArea(stations) } });

  await pressControl(/2 gasolineras desde/);

  expect(
    await screen.findByText("Gasolineras en este punto"),
  ).toBeOnTheScreen();
  expect(await screen.findByText("Ahorroil")).toBeOnTheScreen();
});

test("an empty area suggests moving the map", async () => {
  await renderMap({ routes: { "GET /stations": buildArea([]) } });

  expect(await screen.findByText(/Mueve o aleja el mapa/)).toBeOnTheScreen();
});

test("the location button explains a denied permission", async () => {
  await renderMap();

  await pressControl("Ir a mi ubicación");

  expect(
    await screen.findByText(/su permiso en los ajustes/),
  ).toBeOnTheScreen();
});
