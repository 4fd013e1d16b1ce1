import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { buildBreakdown, WINDOW } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

async function openOffer(overrides = {}) {
  await renderApp({
    routes: {
      "GET /supplies/{supply_id}/offers/{tariff_id}": buildBreakdown(overrides),
    },
  });
  await pressControl(/Casa/);
  await pressControl(/Tres Periodos/);
}

test("a power line shows its formula", async () => {
  await openOffer();

  expect(
    await screen.findByText("4,6 kW × 365 días × 0,090 €"),
  ).toBeOnTheScreen();
});

test("a partial window shows how it scales to a year", async () => {
  await openOffer({ window: { ...WINDOW, covered_days: 73 }, window_eur: 148 });

  expect(await screen.findByText("× 365 ÷ 73 días")).toBeOnTheScreen();
});

test("the supplier button opens the offer's URL", async () => {
  await openOffer();

  await pressControl("Ver en la web de la compañía");

  expect(openURL).toHaveBeenCalledWith("https://example.com/luz");
});
