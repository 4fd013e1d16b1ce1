import {
  type Bounds,
  containsPosition,
  getDistanceKm,
  type Position,
} from "@/lib/map/geometry";
import type { StationFilter } from "@/lib/stations/filter";
import {
  getMainPrice,
  getMaxPowerKw,
  type Station,
} from "@/lib/stations/station";

import type { AreaState } from "./use-area";

/** Sorts again on the phone, which has the exact origin and may hold a response in another order. */
export function sortStations(
  stations: Station[],
  filter: StationFilter,
  origin: Position,
): Station[] {
  function getSortKey(station: Station): number {
    if (filter.order === "distance") return getDistanceKm(origin, station);
    return (
      getMainPrice(station, filter.fuel)?.price_eur ??
      -getMaxPowerKw(station, filter.connector)
    );
  }
  return [...stations].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}

export function listVisibleStations(
  { query, result }: AreaState,
  bounds: Bounds,
): Station[] {
  const stations = result?.area.stations ?? [];
  return query.data === undefined
    ? stations.filter(station => containsPosition(bounds, station))
    : stations;
}

/** Returns undefined for chargers, and while the visible area's prices are unknown. */
export function getLowestPrice({
  result,
  isFallback,
}: AreaState): number | undefined {
  if (isFallback || result?.filter.kind !== "fuel") return undefined;
  return Math.min(...result.area.cells.map(cell => cell.best_value));
}
