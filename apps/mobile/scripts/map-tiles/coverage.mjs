import { projectPosition, TILE_SIZE } from "../../lib/map/geometry.ts";
import { land, municipalityBorders, towns } from "./geography.mjs";

const MARGIN = TILE_SIZE / 2;

/** Returns the column `x` and row `y` of each tile that `level` covers. */
export function listTiles(level) {
  const tiles = new Map();
  for (const { left, top, right, bottom } of listCoveredBoxes(level)) {
    for (let x = Math.floor(left / TILE_SIZE); x * TILE_SIZE < right; x++) {
      for (let y = Math.floor(top / TILE_SIZE); y * TILE_SIZE < bottom; y++)
        tiles.set(`${x}/${y}`, { zoom: level.zoom, x, y });
    }
  }
  return [...tiles.values()];
}

function listCoveredBoxes({ zoom, bounds, minCityPopulation }) {
  if (bounds) {
    const start = projectPosition(
      { lat: bounds.north, lon: bounds.west },
      zoom,
    );
    const end = projectPosition({ lat: bounds.south, lon: bounds.east }, zoom);
    return [{ left: start.x, top: start.y, right: end.x, bottom: end.y }];
  }
  const points = minCityPopulation
    ? towns.filter(town => town.population >= minCityPopulation)
    : [...land, ...municipalityBorders].flatMap(shape => shape.points);
  return points.map(({ x, y }) => ({
    left: x * 2 ** zoom - MARGIN,
    top: y * 2 ** zoom - MARGIN,
    right: x * 2 ** zoom + MARGIN,
    bottom: y * 2 ** zoom + MARGIN,
  }));
}
