import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { buildBreakdown, TERMS } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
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
  await openOffer({ covered_days: 73, window_eur: 148 });

  expect(await screen.findByText("× 365 ÷ 73 días")).toBeOnTheScreen();
});

test("the supplier button opens the offer's URL", async () => {
  await openOffer();

  await pressControl("Ver en la web de la compañía");

  expect(openURL).toHaveBeenCalledWith("https://example.com/luz");
});

test("an introductory price shows the second year's cost", async () => {
  await openOffer({
    terms: { ...TERMS, intro_price: { month_count: 3, second_year_eur: 880 } },
  });

  expect(
    await screen.findByText(/dura 3 meses. El segundo año pagarías 880/),
  ).toBeOnTheScreen();
});

test("free hours show the best choice for this home", async () => {
  const schedule = { hours: [23, 0], weekdays: [], months: [] };
  const specialPrice = {
    rule: "chosen_consecutive_hours",
    energy_price: 0,
    hour_count: 2,
    schedule,
  };

  await openOffer({ terms: { ...TERMS, special_price: specialPrice } });

  expect(await screen.findByText(/Energía gratis.*23–1\sh/)).toBeOnTheScreen();
});

test("a referral code is copied", async () => {
  await openOffer({
    promotions: [
      {
        text_es: "20 €",
        text_en: "€20",
        referral_code: "FARO20",
        valid_to: "2027-06-30",
      },
    ],
  });

  await pressControl("Copiar código FARO20");

  expect(setStringAsync).toHaveBeenCalledWith("FARO20");
});
