import Supercluster from "supercluster";

import type { Schemas } from "@/lib/api/types";
import { type Bounds, mergeBounds, TILE_SIZE } from "@/lib/map/geometry";
import type { StationKind } from "@/lib/stations/station";

export type Cell = Schemas["StationCell"];

const MAX_MARKER_COUNT = 150;
// In points, a little more than the width of a marker.
const CLUSTER_RADIUS = 76;

/** Merges the server's grid cells into at most MAX_MARKER_COUNT clusters within `bounds`. */
export function clusterCells(
  cells: Cell[],
  kind: StationKind,
  bounds: Bounds,
  zoom: number,
): Cell[] {
  const selectBest = kind === "fuel" ? Math.min : Math.max;
  const level = Math.max(Math.floor(zoom), 0);
  const index = new Supercluster<Cell, Cell>({
    minZoom: level,
    maxZoom: level + 1,
    extent: TILE_SIZE,
    // Supercluster has only integer levels.
    radius: CLUSTER_RADIUS / 2 ** (zoom - level),
    map: cell => ({ ...cell }),
    reduce(cluster, cell) {
      Object.assign(cluster, mergeBounds(cluster, cell));
      cluster.station_count += cell.station_count;
      cluster.best_value = selectBest(cluster.best_value, cell.best_value);
    },
  }).load(
    cells.map(cell => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [cell.lon, cell.lat] },
      properties: cell,
    })),
  );
  const features = index.getClusters(
    [bounds.west, bounds.south, bounds.east, bounds.north],
    level,
  );
  if (features.length > MAX_MARKER_COUNT)
    return clusterCells(cells, kind, bounds, zoom - 0.5);
  return features.map(({ properties, geometry }) => {
    const [lon = properties.lon, lat = properties.lat] = geometry.coordinates;
    return { ...properties, lat, lon };
  });
}
