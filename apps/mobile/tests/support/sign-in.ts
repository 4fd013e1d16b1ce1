import { fillField, pressControl } from "./render-app";

export async function submitEmail() {
  await fillField("Correo electrónico", "casa@example.com");
  await pressControl("Enviarme un código");
}

export async function submitCode() {
  await fillField("Código de 6 cifras", "654321");
  await pressControl("Entrar");
}
