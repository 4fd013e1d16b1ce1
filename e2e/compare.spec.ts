import { expect, test } from "@playwright/test";

import { fillField, pressButton, signIn } from "./actions";

const CUPS = "ES0021000000000001RK";

function buildNovemberFile() {
  const lines = ["CUPS;Fecha;Hora;Consumo_kWh;Metodo_obtencion"];
  for (let day = 1; day <= 30; day++) {
    for (let hour = 1; hour <= 24; hour++)
      lines.push(`${CUPS};${day}/11/2026;${hour};0,500;R`);
  }
  return {
    name: "consumo.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\r\n")),
  };
}

test("a new user goes from sign-in to ranked offers", async ({ page }) => {
  await signIn(page, "empty@tarifaro.test");
  await pressButton(page, "Añade tu primer suministro");
  await fillField(page, "Nombre", "Casa");
  await fillField(page, "CUPS", CUPS);
  await fillField(page, "Código postal", "28001");
  await fillField(page, "Punta, P1 (kW)", "4,6");
  await page.getByRole("radio", { name: "Mis precios" }).click();
  await fillField(page, "Energía (€/kWh)", "0,2");
  await fillField(page, "Potencia punta (€/kW)", "0,1");
  await fillField(page, "Potencia valle (€/kW)", "0,02");
  await pressButton(page, "Guardar");
  await pressButton(page, "Importar un archivo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Elegir archivo");
  await (await fileChooser).setFiles(buildNovemberFile());

  await pressButton(page, "Ver ofertas");

  // November's bill is 114.55 EUR, scaled by 365 / 30.
  await expect(page.getByText(/Ahora pagas 1394\s€ al año/)).toBeVisible();
  const offerCards = page.getByRole("button", { name: /Ahorras/ });
  await expect(offerCards.nth(2)).toBeVisible();
  const annualCosts = (await offerCards.allInnerTexts()).map(text =>
    Number(/(\d+)\s€\/año/.exec(text)?.[1]),
  );
  expect(annualCosts).toEqual(
    annualCosts.toSorted((first, second) => first - second),
  );
});
