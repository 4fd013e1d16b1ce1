import type { QueryClient } from "@tanstack/react-query";
import createQueryHooks, { type OpenapiQueryClient } from "openapi-react-query";
import { createContext, use, useSyncExternalStore } from "react";

import { type ApiClient, createApiClient } from "@/lib/api/client";
import type { paths } from "@/lib/api/schema";
import { createQueryClient, persistOptions } from "@/lib/query-cache";
import type { Services } from "@/lib/services";
import { Session } from "@/lib/session";

/** The long-lived objects that the app builds from its services. */
export type Runtime = {
  services: Services;
  session: Session;
  client: ApiClient;
  api: OpenapiQueryClient<paths>;
  queryClient: QueryClient;
};

export function createRuntime(services: Services): Runtime {
  const session = new Session(services.secureStorage);
  const client = createApiClient(services, session);
  const queryClient = createQueryClient();
  session.addListener(() => {
    if (session.isSignedIn()) return;
    queryClient.clear();
    persistOptions.persister.removeClient();
  });
  return {
    services,
    session,
    client,
    api: createQueryHooks(client),
    queryClient,
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime)
    throw new Error("useRuntime requires a RuntimeContext provider.");
  return runtime;
}

export function useApi(): Runtime["api"] {
  return useRuntime().api;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useIsSignedIn(): boolean {
  const { session } = useRuntime();
  return useSyncExternalStore(session.addListener, session.isSignedIn);
}
