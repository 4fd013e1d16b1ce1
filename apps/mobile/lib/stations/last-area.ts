import type { QueryClient } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";

import type { StationFilter } from "./filter";
import type { StationKind } from "./station";

/** The latest response for a kind of station. Unlike the area queries, it is persisted. */
export type LastArea = {
  filter: StationFilter;
  area: Schemas["StationArea"];
  fetchedAt: number;
};

export function getLastAreaKey(kind: StationKind): string[] {
  return ["last-station-area", kind];
}

export function getLastArea(
  queryClient: QueryClient,
  kind: StationKind,
): LastArea | undefined {
  return queryClient.getQueryData(getLastAreaKey(kind));
}

export function saveLastArea(
  queryClient: QueryClient,
  lastArea: LastArea,
): void {
  queryClient.setQueryData(getLastAreaKey(lastArea.filter.kind), lastArea);
}
