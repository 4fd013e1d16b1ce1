import { MutationCache, QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { QueryPersister } from "./persister";

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: new QueryPersister(),
  maxAge: Infinity,
  // A new app version may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // Keeps the data of a query whose refetch failed. A query with its own gcTime is transient.
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && query.gcTime === Infinity,
  },
};

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The API client has already retried once.
      queries: { retry: false, staleTime: 60_000, gcTime: Infinity },
      // Offline, a write fails at once instead of running later, unexpectedly.
      mutations: { networkMode: "always", gcTime: 0 },
    },
    // Most writes change several screens, so each one invalidates every query.
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) => {
        if (!mutation.meta?.isReadOnly) queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
