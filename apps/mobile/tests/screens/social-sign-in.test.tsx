import { screen, waitFor } from "@testing-library/react-native";

import { TOKENS } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";

const CLIENTS = [
  { provider: "google", platform: "android", client_id: "google-android" },
  { provider: "apple", platform: "ios", client_id: "apple" },
];

async function pressGoogle({ idToken = "id-token-1", result = TOKENS } = {}) {
  const requestIdToken = jest.fn(async () => idToken);
  const { api } = await renderApp({
    isSignedIn: false,
    services: { socialSignIn: { platform: "android", requestIdToken } },
    routes: {
      "GET /auth/providers": CLIENTS,
      "POST /auth/nonces": { nonce: "nonce-1" },
      "POST /auth/social-sessions": result,
    },
  });
  await pressControl("Continuar con Google");
  await waitFor(() =>
    expect(requestIdToken).toHaveBeenCalledWith(CLIENTS[0], "nonce-1"),
  );
  return api;
}

test("a provider that is not configured for the platform has no button", async () => {
  await renderApp({
    isSignedIn: false,
    routes: { "GET /auth/providers": CLIENTS },
  });

  await screen.findByRole("button", { name: "Continuar con Apple" });

  expect(screen.queryByText("Continuar con Google")).not.toBeOnTheScreen();
});

test("the provider's token and the nonce open a session", async () => {
  const api = await pressGoogle();

  await screen.findByText("Tus suministros");

  expect(api.listRequests("POST /auth/social-sessions")[0].body).toEqual({
    provider: "google",
    id_token: "id-token-1",
    nonce: "nonce-1",
    locale: "es",
  });
});

test("a challenge asks for the authenticator code", async () => {
  await pressGoogle({ result: { challenge_token: "challenge-1" } });

  expect(
    await screen.findByLabelText("Código de autenticación"),
  ).toBeOnTheScreen();
});

test("cancelling at the provider shows no error", async () => {
  await pressGoogle({ idToken: null });

  await screen.findByRole("button", {
    name: "Continuar con Google",
    disabled: false,
  });

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
