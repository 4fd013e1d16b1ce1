import { expect, test } from "@playwright/test";

import { fillField, pressButton, signIn } from "./actions";

test.beforeEach(({ page }) => signIn(page, "demo@tarifaro.test"));

test("opening Solar polls the inverter and receives the reading", async ({
  page,
}) => {
  const frames: string[] = [];
  page.on("websocket", socket =>
    socket.on("framereceived", ({ payload }) => frames.push(String(payload))),
  );

  await page.getByRole("tab", { name: "Solar" }).click();

  await expect.poll(() => frames.join()).toMatch(/"solar_live".*"status":"ok"/);
  await expect(
    page.getByRole("img", { name: /^Batería, \d+\s%$/ }),
  ).toBeVisible();
});

test("a design is simulated and saved", async ({ page }) => {
  await page.getByRole("tab", { name: "Solar" }).click();
  await page.getByRole("radio", { name: "Simulador" }).click();
  await fillField(page, "Coste de la instalación (€)", "90000");
  await expect(page.getByText(/no recuperas la inversión/)).toBeVisible();

  await pressButton(page, "Guardar simulación");

  await expect(
    page.getByRole("button", { name: /3\skWp sin batería.*Nunca/ }),
  ).toBeVisible();
});
