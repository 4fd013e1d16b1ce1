import { fireEvent, screen } from "@testing-library/react-native";

import { buildSupply } from "@/tests/support/factories";
import { pressControl } from "@/tests/support/render-app";
import { openSupplyTab } from "@/tests/support/supply-tabs";

const GET_OPTIONS = "GET /supplies/{supply_id}/power/options";
const POWERS_KW = [3.4, 3.45, 4.6, 5.75, 6.9];
const DEMAND = {
  contracted_kw: 5.75,
  peak_hourly_kw: 4.2,
  maximum_demand_kw: null,
};

function buildChange(p1Kw, p2Kw) {
  const savingEur = 40 * (5.75 - p1Kw) + 20 * (5.75 - p2Kw);
  return {
    annual_saving_eur: savingEur,
    fee_eur: 10.94,
    payback_month_count: savingEur > 0 ? 2 : null,
  };
}

function buildProposal(powerKw, exceededHourCount = 0) {
  return {
    power_p1_kw: powerKw,
    power_p2_kw: powerKw,
    exceeded_hour_count: exceededHourCount,
    change: buildChange(powerKw, powerKw),
  };
}

function buildOptions({ url }) {
  const p1Kw = Number(url.searchParams.get("power_p1_kw"));
  const p2Kw = Number(url.searchParams.get("power_p2_kw"));
  const listOptions = getChange =>
    POWERS_KW.map(powerKw => ({
      power_kw: powerKw,
      exceeded_hour_count: powerKw < 4.2 ? 56 : 0,
      change: getChange(powerKw),
    }));
  return {
    power_p1_kw: p1Kw,
    power_p2_kw: p2Kw,
    p1: listOptions(powerKw => buildChange(powerKw, p2Kw)),
    p2: listOptions(powerKw => buildChange(p1Kw, powerKw)),
  };
}

function openPower(overrides = {}) {
  return openSupplyTab("Potencia", {
    "GET /supplies/{supply_id}": buildSupply({
      power_p1_kw: 5.75,
      power_p2_kw: 5.75,
    }),
    [GET_OPTIONS]: buildOptions,
    "GET /supplies/{supply_id}/power": {
      p1: DEMAND,
      p2: DEMAND,
      measured_day_count: 365,
      is_partial: false,
      recommended: buildProposal(4.6),
      covering: null,
      missing_data: null,
      verification_fee_eur: 9.69,
      monthly_peaks: [
        { month: "2026-12-01", peak_p1_kw: 4.2, peak_p2_kw: 4.2 },
      ],
      ...overrides,
    },
  });
}

async function moveSlider(label, ...powersKw) {
  const slider = await screen.findByLabelText(label);
  for (const powerKw of powersKw) {
    fireEvent(slider, "valueChange", POWERS_KW.indexOf(powerKw));
  }
}

test("at 3.45 kW the exceeded hours show and the recommendation stays 4.6 kW", async () => {
  await openPower();

  await moveSlider("Punta y llano", 3.45);
  await moveSlider("Valle", 3.45);

  expect(screen.getByRole("alert")).toHaveTextContent(/superado 112 horas/);
  expect(screen.getByText("4,6 kW")).toBeOnTheScreen();
});

test("the saving follows the thumb without a request", async () => {
  const { api } = await openPower();

  await moveSlider("Punta y llano", 3.45, 3.4);

  expect(screen.getByText("117 €")).toBeOnTheScreen();
  expect(api.listRequests(GET_OPTIONS)).toHaveLength(1);
});

test("changing both periods shows the saving of the pair", async () => {
  await openPower();

  await pressControl("Bajar: Punta y llano");
  await pressControl("Bajar: Valle");

  expect(await screen.findByText("138 €")).toBeOnTheScreen();
});

test("an increase shows an extra cost", async () => {
  await openPower();

  await moveSlider("Punta y llano", 6.9);

  expect(screen.getByText("Coste extra al año")).toBeOnTheScreen();
});

test("a recommendation below the peak comes with the power that covers it", async () => {
  await openPower({
    recommended: buildProposal(3.45, 12),
    covering: buildProposal(4.6),
  });

  expect(
    await screen.findByText(/Ahorras 138 € al año.*superado 12 horas/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("Ahorras 69 € al año; el cambio, 10,94 €."),
  ).toBeOnTheScreen();
});

test("without measurements the tab says what is needed", async () => {
  await openPower({
    recommended: null,
    measured_day_count: 0,
    monthly_peaks: [],
  });

  expect(
    await screen.findByText(/hacen falta 30 días de lecturas/),
  ).toBeOnTheScreen();
});
