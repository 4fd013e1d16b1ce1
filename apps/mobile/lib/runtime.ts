import type { QueryClient } from "@tanstack/react-query";
import createQueryHooks, { type OpenapiQueryClient } from "openapi-react-query";
import { createContext, use, useSyncExternalStore } from "react";

import { type ApiClient, createApiClient } from "@/lib/api/client";
import type { paths } from "@/lib/api/schema";
import { IndexedSecureStorage } from "@/lib/indexed-secure-storage";
import { createQueryClient } from "@/lib/query-cache";
import type { PushGateway } from "@/lib/service-types/push";
import type { Services } from "@/lib/services";
import { Session } from "@/lib/session";
import { clearUserData } from "@/lib/user-data";

/** The long-lived objects that the app builds from its services. */
export type Runtime = {
  services: Services & { secureStorage: IndexedSecureStorage };
  session: Session;
  client: ApiClient;
  api: OpenapiQueryClient<paths>;
  queryClient: QueryClient;
  pushGateway: PushGateway;
};

const runtimes = new WeakMap<Services, Runtime>();

/**
 * The app and its background task share one runtime. With two sessions, one would keep a
 * superseded refresh token, whose use the server treats as theft.
 */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

function createRuntime(services: Services): Runtime {
  const session = new Session(services.secureStorage);
  const client = createApiClient(services, session);
  const secureStorage = new IndexedSecureStorage(services.secureStorage);
  const runtime = {
    services: { ...services, secureStorage },
    session,
    client,
    api: createQueryHooks(client),
    queryClient: createQueryClient(),
    pushGateway: services.createPushGateway({ services, session, client }),
  };
  // This also runs on a signed-out start, which completes an interrupted attempt.
  session.addListener(() => {
    if (session.isSignedIn()) return;
    clearUserData(runtime).catch(error =>
      console.error("Clearing the user's data failed.", error),
    );
  });
  return runtime;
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
