import type { UseQueryResult } from "@tanstack/react-query";

import { type Runtime, useRuntime } from "@/lib/runtime";
import { getLastArea } from "@/lib/stations/last-area";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/stations/query-options";
import type { SavedPlace } from "@/lib/stations/saved-places";
import {
  isSameStation,
  type Station,
  type StationKey,
} from "@/lib/stations/station";

/** Starts from the copy in a list, so a listed or saved station opens at once and offline. */
export function useStation(
  stationKey: StationKey,
): UseQueryResult<Station, unknown> {
  const runtime = useRuntime();
  return runtime.api.useQuery(
    "get",
    "/stations/{kind}/{external_id}",
    { params: { path: stationKey } },
    { ...TRANSIENT_QUERY_OPTIONS, ...findCachedStation(runtime, stationKey) },
  );
}

type CachedStation = { initialData?: Station; initialDataUpdatedAt?: number };

function findCachedStation(
  { api, queryClient }: Runtime,
  stationKey: StationKey,
): CachedStation {
  const { queryKey } = api.queryOptions("get", "/saved-places");
  const savedState = queryClient.getQueryState<SavedPlace[]>(queryKey);
  const savedPlace = savedState?.data?.find(place =>
    isSameStation(place, stationKey),
  );
  if (savedPlace?.station) {
    return {
      initialData: savedPlace.station,
      initialDataUpdatedAt: savedState?.dataUpdatedAt,
    };
  }
  const lastArea = getLastArea(queryClient, stationKey.kind);
  return {
    initialData: lastArea?.area.stations.find(station =>
      isSameStation(station, stationKey),
    ),
    initialDataUpdatedAt: lastArea?.fetchedAt,
  };
}
