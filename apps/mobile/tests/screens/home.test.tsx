import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import { pressControl, renderApp } from "@/tests/support/render-app";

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
    /Precio Único.*dic 2026.*78,40\s€.*172\s€\/año/,
  );
});

test("a failed load can be retried", async () => {
  const { api } = await renderApp({
    routes: {
      "GET /summary": () => createErrorResponse(503, "service_unavailable"),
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
