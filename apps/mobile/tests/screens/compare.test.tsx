import { screen } from "@testing-library/react-native";

import { buildComparison, buildOffer, WINDOW } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";

async function openCompare(overrides = {}) {
  await renderApp({
    routes: { "POST /comparisons": buildComparison(overrides) },
  });
  await pressControl(/Casa/);
}

test("an offer shows its annual cost, saving and split", async () => {
  await openCompare();

  expect(
    await screen.findByRole("button", { name: /Tres Periodos/ }),
  ).toHaveTextContent(
    /740\s€\/año.*Ahorras 172\s€.*Fijo 265\s€.*Energía 475\s€/,
  );
});

test("too little data asks for a bill or a file instead of results", async () => {
  await openCompare({ missing_data: "consumption", window: null, results: [] });

  expect(await screen.findByText(/Basta con una factura/)).toBeOnTheScreen();
});

test("a current tariff that is already the best is stated plainly", async () => {
  await openCompare({ best_saving_eur: -12 });

  expect(
    await screen.findByText(/Ya tienes la mejor tarifa/),
  ).toBeOnTheScreen();
});

test("an unknown current tariff is requested", async () => {
  await openCompare({
    missing_data: "current_tariff",
    current_annual_eur: null,
    best_saving_eur: null,
  });

  expect(
    await screen.findByRole("button", { name: "Indicar mi tarifa" }),
  ).toBeOnTheScreen();
});

test("less than a year of data has a badge", async () => {
  await openCompare({ window: { ...WINDOW, is_partial: true } });

  expect(await screen.findByText("Datos parciales")).toBeOnTheScreen();
});

test("only filters with results are offered", async () => {
  await openCompare();

  expect(await screen.findByLabelText("Tipo de oferta")).toHaveTextContent(
    "TodasPor periodos",
  );
});

test("a filter hides the offers of other types", async () => {
  await openCompare({
    results: [
      buildOffer(),
      buildOffer({ tariff_id: "tariff-3", name: "Estable", type: "fixed" }),
    ],
  });

  await pressControl("Precio fijo", "radio");

  expect(screen.queryByText("Tres Periodos")).toBeNull();
});

test("the whole euros of the saving are the difference between the costs shown", async () => {
  await openCompare({
    results: [buildOffer({ annual_eur: 958.8, saving_eur: 238.6 })],
  });

  expect(await screen.findByText("Ahorras 238 €")).toBeOnTheScreen();
});

test("an hourly-priced offer shows its cost at the recent market level", async () => {
  await openCompare({
    results: [buildOffer({ type: "indexed", recent_annual_eur: 990 })],
  });

  expect(
    await screen.findByRole("button", { name: /Tres Periodos/ }),
  ).toHaveTextContent(/últimos 90 días, costaría 990/);
});

test("offers without market prices are listed with the reason", async () => {
  await openCompare({
    unpriced_offers: [
      { tariff_id: "pvpc", name: "PVPC", supplier: "Mercado regulado" },
    ],
  });

  expect(
    await screen.findByText(/precios horarios del mercado/),
  ).toBeOnTheScreen();
});

test("a comparison from bills says that it rests on estimates", async () => {
  await openCompare({ window: { ...WINDOW, estimated_hour_count: 8760 } });

  expect(await screen.findByText(/como en un hogar medio/)).toBeOnTheScreen();
});

test("a running exit penalty is shown with its end", async () => {
  await openCompare({ penalty_end: "2027-03-01" });

  expect(
    await screen.findByText(/permanencia hasta el 1 mar 2027/),
  ).toBeOnTheScreen();
});
