import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

const PATH = "/supplies/{supply_id}/solar-live";

type SolarLive = Schemas["SolarLive"];

export function useSolarLiveQuery(
  supplyId: string,
): UseQueryResult<SolarLive, unknown> {
  return useApi().useQuery("get", PATH, {
    params: { path: { supply_id: supplyId } },
  });
}

/** Returns the function that puts a state received by other means into the query's cache. */
export function useSetSolarLive(
  supplyId: string,
): (live: SolarLive) => Promise<void> {
  const queryClient = useQueryClient();
  const { queryKey } = useApi().queryOptions("get", PATH, {
    params: { path: { supply_id: supplyId } },
  });
  return async live => {
    // A request in flight could overwrite `live` with an older state.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, live);
  };
}
