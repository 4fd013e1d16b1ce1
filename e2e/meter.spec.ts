import { expect, test } from "@playwright/test";

import { fillField, pressButton, signIn } from "./actions";
import { API_URL } from "./environment";

test("a household links its meter and a worker fetches the history", async ({
  page,
}) => {
  await signIn(page, "demo@tarifaro.test");
  await pressButton(page, /Casa de la playa/);
  await page.getByRole("tab", { name: "Consumo" }).click();
  await pressButton(page, /Contador sin conectar/);
  await fillField(page, "DNI o NIE del titular", "12345678Z");
  await pressButton(page, "Continuar");
  const endDate = await page.getByText(/^\d\d\/\d\d\/\d{4}$/).innerText();

  const portal = await page.context().newPage();
  await portal.goto(`${API_URL}/fakes/datadis/`);
  await portal.getByLabel("End date").fill(endDate);
  await pressButton(portal, "Authorize the operator");
  await expect(portal.getByRole("status")).toBeVisible();
  await portal.close();
  await pressButton(page, "Ya he autorizado");

  await expect(
    page.getByRole("button", { name: "Sincronizar ahora" }),
  ).toBeEnabled({ timeout: 120_000 });
  await expect(page.getByText("Todavía ninguna")).toBeHidden();
});
