import type { Page } from "@playwright/test";

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).first().click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function signIn(page: Page, email: string) {
  await page.goto("/");
  await fillField(page, "Correo electrónico", email);
  await pressButton(page, "Enviarme un código");
  await fillField(page, "Código de 6 cifras", "123456");
  await pressButton(page, "Entrar");
}
