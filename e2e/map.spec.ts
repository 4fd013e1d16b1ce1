import { expect, test } from "@playwright/test";

import { pressButton, signIn } from "./actions";

test("a starred charger is listed under saved places offline", async ({
  page,
  context,
}) => {
  await signIn(page, "demo@tarifaro.test");
  await page.getByRole("tab", { name: "Mapa" }).click();
  await page.getByRole("radio", { name: "Cargadores" }).click();
  await expect(
    page.getByRole("heading", { name: /^\d\d cargadores$/ }),
  ).toBeVisible();
  const star = page.getByRole("button", { name: /^Guardar / }).first();
  const name = (await star.getAttribute("aria-label"))?.replace("Guardar ", "");
  const savedList = page.waitForResponse("**/saved-places");

  await star.click();
  expect(await (await savedList).json()).toMatchObject([{ kind: "ev", name }]);
  await context.setOffline(true);
  await pressButton(page, "Lugares guardados");

  await expect(
    page.getByRole("heading", { name: "Lugares guardados" }),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: `Quitar ${name} de guardados` }),
  ).toBeVisible();
});
