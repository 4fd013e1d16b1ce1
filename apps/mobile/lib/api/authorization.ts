import type { Client } from "openapi-fetch";

import type { Session } from "@/lib/session";

import type { SendRequest } from "./retry";
import type { paths } from "./schema";

/** Adds the bearer token. On a 401 it refreshes the tokens and sends the request again. */
export function createAuthorizedSender(
  sendRequest: SendRequest,
  publicClient: Client<paths>,
  session: Session,
): SendRequest {
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(refreshToken: string): Promise<void> {
    const { data, error, response } = await publicClient.POST("/auth/refresh", {
      body: { refresh_token: refreshToken },
    });
    const hasSignedOut = session.getTokens()?.refresh_token !== refreshToken;
    if (hasSignedOut) return;
    if (data) return session.saveTokens(data);
    // Only a refusal ends the session. A server failure leaves the tokens valid.
    if (response.status === 401) return session.clearTokens();
    throw error;
  }

  async function sendWithToken(
    request: Request,
    accessToken: string,
  ): Promise<Response> {
    request.headers.set("Authorization", `Bearer ${accessToken}`);
    const response = await sendRequest(request);
    // A download that ends after sign-out must not be stored on the cleared device.
    if (request.method === "GET" && response.ok && !session.isSignedIn()) {
      throw new Error(`The session ended during GET ${request.url}.`);
    }
    return response;
  }

  return async request => {
    const tokens = session.getTokens();
    if (!tokens) return sendRequest(request);
    const response = await sendWithToken(request, tokens.access_token);
    if (response.status !== 401) return response;

    if (session.getTokens() === tokens) {
      pendingRefresh ??= refreshTokens(tokens.refresh_token).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    const newTokens = session.getTokens();
    if (!newTokens) return response;
    const finalResponse = await sendWithToken(request, newTokens.access_token);
    if (finalResponse.status === 401) await session.clearTokens();
    return finalResponse;
  };
}
