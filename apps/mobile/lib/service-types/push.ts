import type { ApiConnection } from "@/lib/api/subscription";
import type { Schemas } from "@/lib/api/types";

export type AlertHandler = (alert: Schemas["Alert"]) => void;

/** Delivers the signed-in user's alerts. It may deliver one more than once. */
export type PushGateway = {
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that unsubscribes `handler`. */
  onReceive(handler: AlertHandler): () => void;
};

export type CreatePushGateway = (connection: ApiConnection) => PushGateway;
