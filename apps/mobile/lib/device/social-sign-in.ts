import {
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { SocialSignIn } from "@/lib/service-types/social-sign-in";

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

export const socialSignIn: SocialSignIn = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  requestIdToken: ({ provider, client_id }, nonce) =>
    provider === "apple"
      ? requestAppleIdToken(nonce)
      : requestGoogleIdToken(client_id, nonce),
};

async function requestAppleIdToken(nonce: string): Promise<string | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    return (await signInAsync({ requestedScopes, nonce })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}

/** The authorization code flow with PKCE, in the system browser. */
async function requestGoogleIdToken(
  clientId: string,
  nonce: string,
): Promise<string | null> {
  // The iOS bundle identifier and the Android package are the same.
  const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === "error" && result.params.error !== "access_denied") {
    throw result.error;
  }
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? "",
      extraParams: { code_verifier: request.codeVerifier ?? "" },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return idToken;
}
