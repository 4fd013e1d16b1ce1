import { readFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { fillField, pressButton, signIn } from "./actions";

// The first two are wrong.
const OPTION_INDEXES = [0, 0, 0, 1, 2, 0, 2, 1, 0, 1];

test("finishing a quiz at 80% downloads a certificate PDF", async ({
  page,
}) => {
  await signIn(page, "demo@tarifaro.test");
  await page.getByRole("tab", { name: "Aprende" }).click();
  await pressButton(page, /Entiende tu factura/);
  await pressButton(page, /Test final/);
  for (const [questionIndex, optionIndex] of OPTION_INDEXES.entries()) {
    if (questionIndex > 0) await pressButton(page, "Siguiente");
    await page.getByRole("radio").nth(optionIndex).click();
  }
  await pressButton(page, "Corregir el test");
  await expect(page.getByText("Has acertado 8 de 10")).toBeVisible();
  await pressButton(page, "Ver mi certificado");
  await fillField(page, "Nombre y apellidos", "Ana Peña");
  const download = page.waitForEvent("download");

  await pressButton(page, "Descargar PDF");

  const content = await readFile(await (await download).path(), "latin1");
  expect(content.slice(0, 5)).toBe("%PDF-");
});
