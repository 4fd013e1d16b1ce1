import { screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import { TOKENS } from "@/tests/support/factories";
import { readPersistedCache } from "@/tests/support/persisted-cache";
import { pressControl, renderApp } from "@/tests/support/render-app";
import { submitCode, submitEmail } from "@/tests/support/sign-in";

async function requestCode(routes) {
  await renderApp({
    isSignedIn: false,
    routes: { "POST /auth/email-codes": null, ...routes },
  });
  await submitEmail();
}

async function signOut() {
  await pressControl("Cuenta", "tab");
  await pressControl("Cerrar sesión");
  await pressControl("Sí, cerrar sesión");
  await screen.findByText("Entra o crea tu cuenta");
}

test("a correct code opens Home", async () => {
  await requestCode({ "POST /auth/sessions": TOKENS });

  await submitCode();

  expect(await screen.findByText("Tus suministros")).toBeOnTheScreen();
});

test("a locked attempt shows the remaining minutes", async () => {
  await requestCode({
    "POST /auth/sessions": () =>
      createErrorResponse(429, "sign_in_locked", { params: { minutes: 15 } }),
  });

  await submitCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /de nuevo en 15 min/,
  );
});

test("an unreachable API asks to try again", async () => {
  await requestCode({
    "POST /auth/email-codes": () =>
      Promise.reject(new TypeError("Network request failed")),
  });

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /inténtalo de nuevo/,
  );
});

test("a final 401 returns to sign-in", async () => {
  const refuseRequest = () => createErrorResponse(401, "session_expired");

  await renderApp({
    routes: {
      "GET /summary": refuseRequest,
      "POST /auth/refresh": refuseRequest,
    },
  });

  expect(await screen.findByText("Entra o crea tu cuenta")).toBeOnTheScreen();
});

test("sign-out revokes the refresh token", async () => {
  const { api } = await renderApp({ routes: { "POST /auth/sign-out": null } });

  await signOut();

  expect(api.listRequests("POST /auth/sign-out")[0].body).toEqual({
    refresh_token: "refresh-1",
  });
});

test("sign-out clears the persisted cache", async () => {
  await renderApp({ routes: { "POST /auth/sign-out": null } });
  await waitFor(async () =>
    expect(await readPersistedCache()).toContain("Casa"),
  );

  await signOut();

  await waitFor(async () =>
    expect(await readPersistedCache()).not.toContain("Casa"),
  );
});
