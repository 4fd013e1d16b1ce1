import { useIsFocused } from "@react-navigation/native";
import {
  skipToken,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";

import type { Bounds, Position } from "@/lib/map/geometry";
import { useApi } from "@/lib/runtime";
import { hasSameSelection, type StationFilter } from "@/lib/stations/filter";
import {
  getLastAreaKey,
  type LastArea,
  saveLastArea,
} from "@/lib/stations/last-area";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/stations/query-options";

export type AreaState = {
  query: UseQueryResult<unknown, unknown>;
  /** The response for the visible area or, until there is one, the last for the same filter. */
  result: LastArea | undefined;
  /** True if `result` is for another area because the request failed or the phone is offline. */
  isFallback: boolean;
};

export function useArea(
  filter: StationFilter,
  bounds: Bounds,
  origin: Position,
): AreaState {
  const queryClient = useQueryClient();
  const parameters = {
    ...filter,
    south: roundDegrees(bounds.south, 90),
    west: roundDegrees(bounds.west, 180),
    north: roundDegrees(bounds.north, 90),
    east: roundDegrees(bounds.east, 180),
    ...(filter.order === "distance" && {
      lat: roundDegrees(origin.lat, 90),
      lon: roundDegrees(origin.lon, 180),
    }),
  };
  const query = useApi().useQuery(
    "get",
    "/stations",
    { params: { query: parameters } },
    { ...TRANSIENT_QUERY_OPTIONS, enabled: useIsFocused() },
  );
  const { data: lastArea } = useQuery<LastArea>({
    queryKey: getLastAreaKey(filter.kind),
    queryFn: skipToken,
  });

  const { data: area, dataUpdatedAt: fetchedAt } = query;
  useEffect(() => {
    if (area) saveLastArea(queryClient, { filter, area, fetchedAt });
  }, [queryClient, filter, area, fetchedAt]);

  if (area)
    return { query, result: { filter, area, fetchedAt }, isFallback: false };
  return {
    query,
    result:
      lastArea && hasSameSelection(lastArea.filter, filter)
        ? lastArea
        : undefined,
    isFallback: query.isError || query.isPaused,
  };
}

/** Clamps to ±`limit` and rounds to about 100 m, so the exact position stays on the phone. */
function roundDegrees(degrees: number, limit: number): number {
  return Number(Math.min(Math.max(degrees, -limit), limit).toFixed(3));
}
