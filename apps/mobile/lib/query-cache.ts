import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import {
  type PersistQueryClientOptions,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

export const QUERY_CACHE_KEY = "query-cache";
// Android cannot read back an AsyncStorage value above 2 MB.
const MAX_CACHE_LENGTH = 1_500_000;

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
    retry: removeOldestQuery,
  }),
  maxAge: Infinity,
  // A new app version may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // Keeps the data of a query whose refetch failed. A query with its own gcTime is transient.
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && query.gcTime === Infinity,
  },
};

function serializeCache(cache: unknown): string {
  const json = JSON.stringify(cache);
  if (json.length > MAX_CACHE_LENGTH) {
    throw new RangeError(
      `The cache has ${json.length} characters; the limit is ${MAX_CACHE_LENGTH}.`,
    );
  }
  return json;
}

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
