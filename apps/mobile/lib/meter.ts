import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

const METER_PATH = "/supplies/{supply_id}/meter";
const RUNNING_POLL_INTERVAL_MS = 2000;
const PENDING_POLL_INTERVAL_MS = 60_000;

type MeterState = Schemas["MeterState"];

/** Reads the meter link of an electricity supply, polling while a worker may change it. */
export function useMeterQuery(
  supplyId: string,
  enabled = true,
): UseQueryResult<MeterState, unknown> {
  return useApi().useQuery(
    "get",
    METER_PATH,
    { params: { path: { supply_id: supplyId } } },
    { enabled, refetchInterval: query => getPollInterval(query.state.data) },
  );
}

function getPollInterval(meter: MeterState | undefined): number | false {
  if (meter?.link?.is_running) return RUNNING_POLL_INTERVAL_MS;
  return meter?.status === "pending" && PENDING_POLL_INTERVAL_MS;
}

/** Refreshes every other query when a sync has stored more readings. */
export function useRefreshOnSync(meter: MeterState | undefined): void {
  const queryClient = useQueryClient();
  const lastSyncAt = meter?.last_sync_at;
  const previousSyncAt = useRef(lastSyncAt);
  useEffect(() => {
    const isFirstResponse = previousSyncAt.current === undefined;
    if (!isFirstResponse && previousSyncAt.current !== lastSyncAt) {
      queryClient.invalidateQueries({
        predicate: query => !query.queryKey.includes(METER_PATH),
      });
    }
    previousSyncAt.current = lastSyncAt;
  }, [queryClient, lastSyncAt]);
}

export function isLoadingHistory({ status, link }: MeterState): boolean {
  return (
    status === "linked" &&
    link !== null &&
    link.is_running &&
    link.synced_month_count < link.history_month_count
  );
}
