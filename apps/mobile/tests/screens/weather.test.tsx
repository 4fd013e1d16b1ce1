import { screen } from "@testing-library/react-native";

import { addDays } from "@/lib/dates";
import {
  countSvgElements,
  layOutCharts,
  openSupplyTab,
  touchChart,
} from "@/tests/support/supply-tabs";

function openWeather(overrides = {}) {
  return openSupplyTab("Tiempo", {
    "GET /supplies/{supply_id}/weather": {
      page: {
        first_day: "2026-01-01",
        last_day: "2026-12-31",
        previous_date: null,
        next_date: null,
      },
      station: { id: "3195", name: "MADRID, RETIRO", distance_km: 2 },
      days: Array.from({ length: 365 }, (_, index) => ({
        date: addDays("2026-01-01", index),
        import_kwh: 9.5,
        is_estimated: false,
        mean_c: 5.8,
        min_c: null,
        max_c: null,
      })),
      sensitivity: {
        mild_daily_kwh: 8,
        cold: {
          threshold_c: 12,
          day_count: 90,
          daily_kwh: 12,
          change_percent: 50,
        },
        hot: {
          threshold_c: 25,
          day_count: 40,
          daily_kwh: 8.2,
          change_percent: 2,
        },
      },
      ...overrides,
    },
  });
}

test("a sentence compares cold and hot days with mild ones", async () => {
  await openWeather();

  expect(
    await screen.findByText(
      /templado gastas 8 kWh.*12 kWh: un 50 % más.*casi lo mismo/,
    ),
  ).toBeOnTheScreen();
});

test("touching a day shows its consumption and temperature", async () => {
  await openWeather();

  await touchChart(/La media diaria/, 0);

  expect(
    screen.getByText("1 ene 2026 · 9,5 kWh · media 5,8 °C"),
  ).toBeOnTheScreen();
});

test("365 days are drawn with under 500 SVG elements", async () => {
  await openWeather();

  await layOutCharts();

  expect(countSvgElements()).toBeGreaterThan(50);
  expect(countSvgElements()).toBeLessThan(500);
});

test("a period without a station says so", async () => {
  await openWeather({ station: null, sensitivity: null });

  expect(await screen.findByText(/No tenemos temperaturas/)).toBeOnTheScreen();
});
