import { signInAsync } from "expo-apple-authentication";
import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

import { socialSignIn } from "@/lib/device/social-sign-in";

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "google-token" })),
}));
jest.mock("expo-constants", () => ({ expoConfig: require("@/app.config") }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: array => require("node:crypto").randomFillSync(array),
  digestStringAsync: async (_algorithm, text) => `digest-of-${text}`,
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

function requestIdToken(provider) {
  return socialSignIn.requestIdToken(
    { provider, client_id: "client-1" },
    "nonce-1",
  );
}

function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?state=${new URL(url).searchParams.get("state")}&${query}`,
  }));
}

function getAuthorizationParams() {
  return Object.fromEntries(
    new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
  );
}

test("Google is asked for the email only, with the nonce", async () => {
  mockRedirect("code=code-1");

  await requestIdToken("google");

  expect(getAuthorizationParams()).toMatchObject({
    client_id: "client-1",
    nonce: "nonce-1",
    redirect_uri: "es.tarifaro.app:/oauthredirect",
    scope: "openid email",
  });
});

test("Google's code is exchanged with the verifier of the PKCE challenge", async () => {
  mockRedirect("code=code-1");

  const idToken = await requestIdToken("google");

  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect([code, idToken]).toEqual(["code-1", "google-token"]);
  expect(getAuthorizationParams().code_challenge).toBe(
    `digest-of-${extraParams.code_verifier}`,
  );
});

test("closing Google's page gives no token", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

  expect(await requestIdToken("google")).toBeNull();
});

test("declining at Google gives no token", async () => {
  mockRedirect("error=access_denied");

  expect(await requestIdToken("google")).toBeNull();
});

test("any other error from Google is thrown", async () => {
  mockRedirect("error=server_error");

  await expect(requestIdToken("google")).rejects.toMatchObject({
    code: "server_error",
  });
});

test("Apple's token is requested with the nonce", async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `token-for-${nonce}`,
  }));

  expect(await requestIdToken("apple")).toBe("token-for-nonce-1");
});

test("cancelling Apple's sheet gives no token", async () => {
  signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await requestIdToken("apple")).toBeNull();
});
