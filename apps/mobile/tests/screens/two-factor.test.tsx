import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { createErrorResponse } from "@/dev/in-memory-api";
import { buildAccount } from "@/tests/support/account-factories";
import { TOKENS } from "@/tests/support/factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";
import { submitCode, submitEmail } from "@/tests/support/sign-in";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const KEY = { secret: "ABCDEFGH", otpauth_url: "otpauth://totp/Tarifaro" };

async function pressSwitch(routes) {
  const { api } = await renderApp({
    routes: { "POST /account/two-factor/setup": KEY, ...routes },
  });
  await pressControl("Cuenta", "tab");
  await pressControl("Verificación en dos pasos", "switch");
  return api;
}

test("setup links to the authenticator app", async () => {
  await pressSwitch({});

  await pressControl("Abrir mi app de autenticación");

  expect(openURL).toHaveBeenCalledWith("otpauth://totp/Tarifaro");
});

test("the key is copied without spaces", async () => {
  await pressSwitch({});

  await pressControl("Copiar la clave");

  expect(setStringAsync).toHaveBeenCalledWith("ABCDEFGH");
});

test("returning from the authenticator app keeps the key", async () => {
  const api = await pressSwitch({});
  await screen.findByText("ABCD EFGH");
  // Never restored: the cache persister would wait for the clock to catch up.
  const getRealTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 300_000);

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await pressControl("Copiar la clave");

  expect(api.listRequests("POST /account/two-factor/setup")).toHaveLength(1);
});

test("a confirmed key shows the recovery codes", async () => {
  await pressSwitch({
    "POST /account/two-factor/enable": { recovery_codes: ["abcd-efgh-jkmn"] },
  });

  await fillField("Código de autenticación", "123 456");
  await pressControl("Activar");

  expect(await screen.findByText("abcd-efgh-jkmn")).toBeOnTheScreen();
});

test("disabling with a wrong code shows the refusal", async () => {
  await pressSwitch({
    "GET /account": buildAccount({ two_factor: true, recovery_code_count: 8 }),
    "POST /account/two-factor/disable": () =>
      createErrorResponse(400, "code_incorrect"),
  });

  await fillField("Código de autenticación", "123456");
  await pressControl("Desactivar");

  expect(
    await screen.findByText("Ese código no es correcto."),
  ).toBeOnTheScreen();
});

test("a recovery code answers the sign-in challenge", async () => {
  const { api } = await renderApp({
    isSignedIn: false,
    routes: {
      "POST /auth/email-codes": null,
      "POST /auth/sessions": { challenge_token: "challenge-1" },
      "POST /auth/two-factor-sessions": TOKENS,
    },
  });
  await submitEmail();
  await submitCode();

  await pressControl("Usar un código de recuperación");
  await fillField("Código de recuperación", "abcd-efgh-jkmn");
  await pressControl("Entrar");

  await screen.findByText("Tus suministros");
  expect(api.listRequests("POST /auth/two-factor-sessions")[0].body).toEqual({
    challenge_token: "challenge-1",
    code: "abcd-efgh-jkmn",
  });
});
