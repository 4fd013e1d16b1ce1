import { screen } from "@testing-library/react-native";

import { addDays } from "@/lib/dates";
import { pressControl } from "@/tests/support/render-app";
import {
  countSvgElements,
  layOutCharts,
  openSupplyTab,
  touchChart,
} from "@/tests/support/supply-tabs";

const TOTAL = {
  import_kwh: 286,
  period_kwh: [66, 71, 149],
  export_kwh: null,
  hour_count: 744,
  missing_hour_count: 0,
  estimated_hour_count: 0,
};
const HOUR = {
  hour_start: "2026-12-01T10:00:00+01:00",
  period_index: 0,
  import_kwh: 0.472,
  export_kwh: null,
  is_estimated: false,
};

function buildBuckets(firstDay, count, dayStep) {
  return Array.from({ length: count }, (_, index) => ({
    first_day: addDays(firstDay, index * dayStep),
    total: TOTAL,
    hourly_kwh: Array.from({ length: 24 }, (_, clockHour) => clockHour / 10),
    estimated_clock_hours: [],
  }));
}

function openReport(overrides = {}) {
  const report = {
    page: {
      first_day: "2026-12-01",
      last_day: "2026-12-31",
      previous_date: "2026-11-30",
      next_date: null,
    },
    first_reading_date: "2026-12-01",
    last_reading_date: "2026-12-31",
    total: TOTAL,
    gap_hour_count: 0,
    inverter_hour_count: 0,
    cost_eur: 78.4,
    missing_data: null,
    billed_kwh: null,
    has_monthly_buckets: false,
    buckets: buildBuckets("2026-12-01", 31, 1),
    ...overrides,
  };
  return openSupplyTab("Consumo", {
    "GET /consumption": { report },
    "GET /consumption/hours": { total: TOTAL, hours: [HOUR] },
  });
}

function openYearReport() {
  return openReport({
    has_monthly_buckets: true,
    buckets: buildBuckets("2026-01-01", 13, 31),
  });
}

function getLastQuery(api, route) {
  return Object.fromEntries(api.listRequests(route).at(-1).url.searchParams);
}

test("a month shows its energy, cost and share of each period", async () => {
  await openReport();

  expect(await screen.findByText("Diciembre de 2026")).toBeOnTheScreen();
  for (const text of ["286 kWh", "78,40 €", "Valle 52 %"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("the previous button requests the previous month", async () => {
  const { api } = await openReport();

  await pressControl("Periodo anterior");

  expect(getLastQuery(api, "GET /consumption")).toMatchObject({
    view: "month",
    date: "2026-11-30",
  });
});

test("touching a day opens its hours", async () => {
  const { api } = await openReport();

  await touchChart(/Cuando más consumes/, 48);

  expect(await screen.findByText("0,472 kWh")).toBeOnTheScreen();
  expect(getLastQuery(api, "GET /consumption/hours").date).toBe("2026-12-02");
});

test("a solar home sees its export", async () => {
  await openReport({ total: { ...TOTAL, export_kwh: 120 } });

  expect(await screen.findByText("Excedentes 120 kWh")).toBeOnTheScreen();
});

test("missing and estimated hours are counted and have a legend", async () => {
  await openReport({
    gap_hour_count: 48,
    total: { ...TOTAL, missing_hour_count: 48, estimated_hour_count: 5 },
  });

  expect(
    await screen.findByText(/Faltan 48 horas.*5 horas son estimaciones/),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Estimado|Sin datos)$/)).toHaveLength(2);
});

test("a billing period says when its hours differ from the bill", async () => {
  await openReport({ billed_kwh: 310 });

  expect(
    await screen.findByText("Las horas de este periodo suman 286 kWh."),
  ).toBeOnTheScreen();
});

test("a year is drawn with under 500 SVG elements", async () => {
  await openYearReport();

  await layOutCharts();

  expect(countSvgElements()).toBeGreaterThan(50);
  expect(countSvgElements()).toBeLessThan(500);
});

test("estimated hours do not name the home's peak hour", async () => {
  const [bucket] = buildBuckets("2026-12-01", 1, 1);
  const clockHours = [...bucket.hourly_kwh.keys()];

  await openReport({
    buckets: [{ ...bucket, estimated_clock_hours: clockHours }],
  });

  expect(
    await screen.findByText(/reparto de un hogar medio/),
  ).toBeOnTheScreen();
});
