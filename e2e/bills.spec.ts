import { expect, test } from "@playwright/test";

import { fillField, pressButton, signIn } from "./actions";

test("an empty account goes through a QR code to ranked offers", async ({
  page,
}) => {
  await signIn(page, "bills@tarifaro.test");
  await pressButton(page, "Añade tu primer suministro");
  await pressButton(page, "Escanear el código QR");
  await pressButton(page, "Fake scan");
  await pressButton(page, "Continuar");
  await fillField(page, "Nombre", "Casa");

  await pressButton(page, "Guardar y ver ofertas");

  await expect(
    page.getByText(/3650\skWh al año según tus facturas/),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Ahorras/ }).nth(1),
  ).toBeVisible();
});
