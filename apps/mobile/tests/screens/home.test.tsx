import { screen } from "@testing-library/react-native";

import { buildSupplySummary } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";
import { createUnavailableResponse } from "@/tests/support/response-factories";

const EMPTY_SUMMARY = { supplies: [] };

test("an empty account is invited to add its first supply", async () => {
  await renderApp({ routes: { "GET /summary": EMPTY_SUMMARY } });

  expect(
    await screen.findByRole("button", { name: "Añade tu primer suministro" }),
  ).toBeOnTheScreen();
});

test("a supply card shows the tariff, the last month's cost and the saving", async () => {
  await renderApp();

  expect(await screen.findByRole("button", { name: /Casa/ })).toHaveTextContent(
    /Precio Único.*dic\s2026.*78,40\s€.*172\s€\/año/,
  );
});

test("a saving that recent market prices would reverse has a warning", async () => {
  const supplies = [buildSupplySummary({ best_recent_saving_eur: -40 })];

  await renderApp({ routes: { "GET /summary": { supplies } } });

  expect(await screen.findByText(/depende del mercado/)).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const { api } = await renderApp({
    routes: {
      "GET /summary": createUnavailableResponse,
    },
  });
  await screen.findByText(/no está disponible/);
  api.routes["GET /summary"] = EMPTY_SUMMARY;

  await pressControl("Reintentar");

  expect(
    await screen.findByText("Añade tu primer suministro"),
  ).toBeOnTheScreen();
});

test("the language chosen in Account applies to text and amounts", async () => {
  await renderApp();
  await pressControl("Cuenta", "tab");

  await pressControl("English", "radio");
  await pressControl("Home", "tab");

  expect(await screen.findByText("€172/year")).toBeOnTheScreen();
});

test("a supply without a full month shows its annual cost", async () => {
  const supply = buildSupplySummary({ last_month: null, last_month_eur: null });

  await renderApp({ routes: { "GET /summary": { supplies: [supply] } } });

  expect(await screen.findByText("912 €/año")).toBeOnTheScreen();
});
