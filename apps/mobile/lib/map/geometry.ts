export type Position = { lat: number; lon: number };
export type Bounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type Camera = { center: Position; zoom: number };
export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator: points from the north-west corner of the world at `zoom`. */
export function projectPosition({ lat, lon }: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: worldSize * (0.5 + lon / 360),
    y: worldSize * (0.5 - northing / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the area that a map of `size` shows from `camera`. */
export function getBounds({ center, zoom }: Camera, size: Size): Bounds {
  const { x, y } = projectPosition(center, zoom);
  const northWest = unprojectPoint(
    { x: x - size.width / 2, y: y - size.height / 2 },
    zoom,
  );
  const southEast = unprojectPoint(
    { x: x + size.width / 2, y: y + size.height / 2 },
    zoom,
  );
  return {
    south: southEast.lat,
    west: northWest.lon,
    north: northWest.lat,
    east: southEast.lon,
  };
}

/** The inverse of `getBounds`. */
export function getCamera(bounds: Bounds, size: Size): Camera {
  const northWest = projectPosition({ lat: bounds.north, lon: bounds.west }, 0);
  const southEast = projectPosition({ lat: bounds.south, lon: bounds.east }, 0);
  const center = {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  };
  return {
    center: unprojectPoint(center, 0),
    zoom: Math.log2(size.width / (southEast.x - northWest.x)),
  };
}

export function containsPosition(
  bounds: Bounds,
  { lat, lon }: Position,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
