import { screen } from "@testing-library/react-native";

import { fillField, pressControl, renderApp } from "@/tests/support/render-app";

const ASSESSMENT = {
  category: "vulnerable",
  reason: "income",
  income_limit_eur: 12600,
  annual_limit_kwh: 1587,
  discount_percent: 42.5,
  percent_valid_to: "2027-01-31",
};

async function submitIncome(income, assessment = ASSESSMENT) {
  const { api } = await renderApp({
    routes: { "POST /social-discount/assessments": assessment },
  });
  await pressControl(/Bono social/);
  await fillField("Ingresos del hogar al año (€)", income);
  await pressControl("Comprobar");
  await screen.findByText("Cambiar mis respuestas");
  return api.listRequests("POST /social-discount/assessments")[0].body;
}

test("an eligible household sees its discount", async () => {
  await submitIncome("12000");

  expect(screen.getByText("42,5 %")).toBeOnTheScreen();
});

test("an ineligible household sees the reason", async () => {
  await submitIncome("30000", {
    ...ASSESSMENT,
    category: null,
    reason: "income_above_limit",
  });

  expect(screen.getByText(/superan el límite de 12.600/)).toBeOnTheScreen();
});

test.each(["12.600,50", "12,600.50", "12600,5"])(
  "income typed as %s keeps its thousands",
  async income => {
    expect((await submitIncome(income)).annual_income_eur).toBe(12600.5);
  },
);
