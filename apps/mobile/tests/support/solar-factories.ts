import { getLocalIsoDate } from "@/lib/dates";

import { buildOffer } from "./factories";

export function buildLive({ status = "ok", ...reading } = {}) {
  return {
    link: {
      id: "link-1",
      maker: "solax",
      status,
      last_reading: {
        ts: new Date().toISOString(),
        pv_w: 3100,
        load_w: 900,
        grid_w: -1400,
        battery_pct: 84,
        ...reading,
      },
      today: {
        date: getLocalIsoDate(0),
        points: [{ clock_minute: 720, pv_w: 3100, load_w: 900 }],
        production_kwh: 12.4,
        consumption_kwh: 5.1,
      },
    },
  };
}

export function buildSolarSaving(overrides = {}) {
  return {
    offer: buildOffer({ annual_eur: 462 }),
    baseline_eur: 912,
    saving_eur: 450,
    battery_saving_eur: null,
    payback_years: 10,
    ...overrides,
  };
}

export function buildSimulation(overrides = {}) {
  return {
    missing_data: null,
    estimate: {
      energy: {
        production_kwh: 4900,
        surplus_kwh: 3430,
        self_consumption_percent: 30,
        coverage_percent: 49,
        months: [
          {
            month: 1,
            production_kwh: 300,
            consumption_kwh: 320,
            covered_kwh: 110,
          },
        ],
      },
      cost_eur: 4500,
      lifetime_years: 25,
      current_tariff: buildSolarSaving(),
      best_offer: buildSolarSaving({
        offer: buildOffer({ annual_eur: 400 }),
        baseline_eur: 678,
        saving_eur: 278,
        payback_years: 16.2,
      }),
      is_best_case: false,
      is_partial: false,
      already_exports: false,
      ...overrides,
    },
  };
}
