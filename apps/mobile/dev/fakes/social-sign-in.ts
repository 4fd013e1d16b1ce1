import type { SocialSignIn } from "@/lib/service-types/social-sign-in";

/** Gets the demo user's ID token from the fake provider that the development API serves. */
export function createFakeSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    platform: "ios",
    async requestIdToken({ provider, client_id }, nonce) {
      const query = new URLSearchParams({ provider, client_id, nonce });
      const response = await fetch(
        `${apiUrl}/fakes/id-provider/token?${query}`,
      );
      return (await response.json()).id_token;
    },
  };
}
