import type { Schemas } from "@/lib/api/types";

type ProviderClient = Schemas["ProviderClient"];

export type SocialSignIn = {
  platform: ProviderClient["platform"];
  /** Resolves to an ID token that carries `nonce`, or to null if the user cancels. */
  requestIdToken(client: ProviderClient, nonce: string): Promise<string | null>;
};
