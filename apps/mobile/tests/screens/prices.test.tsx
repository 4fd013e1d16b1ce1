import { screen } from "@testing-library/react-native";

import { getLocalIsoDate } from "@/lib/dates";
import { pressControl, renderApp } from "@/tests/support/render-app";

const TODAY = {
  date: getLocalIsoDate(0),
  mean_price: 0.2,
  cheapest_start_hour: 14,
  cheapest_end_hour: 17,
  cheapest_mean_price: 0.1,
  hours: [
    {
      hour_start: "2027-01-08T13:00:00Z",
      clock_hour: 14,
      price: 0.1,
      is_in_cheapest_run: true,
      is_in_dearest_run: false,
    },
  ],
};

async function openPrices() {
  await renderApp({ routes: { "GET /market-prices": [TODAY] } });
  await pressControl(/Precio de la luz hoy/);
}

test("the price card opens today's cheapest hours", async () => {
  await openPrices();

  expect(await screen.findByText("14–17 h")).toBeOnTheScreen();
});

test("tomorrow says when its prices are published", async () => {
  await openPrices();

  await pressControl("Mañana", "radio");

  expect(await screen.findByText(/hacia las 20:15/)).toBeOnTheScreen();
});
