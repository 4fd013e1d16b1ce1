import { MAX_TILE_ZOOM } from "../../lib/map/tiles.ts";

const NORTH_ATLANTIC = { south: 0, west: -50, north: 62, east: 40 };
const AROUND_SPAIN = { south: 22, west: -24, north: 48, east: 10 };

/**
 * What each zoom level draws. A level covers its `bounds`, or the surroundings of the towns
 * with `minCityPopulation`, or else all of Spain. The phone scales a missing tile from its parent.
 */
export const LEVELS = [
  { zoom: 3, bounds: NORTH_ATLANTIC, minLabelPopulation: 3_000_000 },
  { zoom: 4, bounds: NORTH_ATLANTIC, minLabelPopulation: 1_000_000 },
  { zoom: 5, bounds: AROUND_SPAIN, minLabelPopulation: 290_000 },
  { zoom: 6, bounds: AROUND_SPAIN, minLabelPopulation: 70_000 },
  { zoom: 7, bounds: AROUND_SPAIN, minLabelPopulation: 30_000 },
  { zoom: 8, minLabelPopulation: 12_000 },
  { zoom: 9, minLabelPopulation: 4000 },
  { zoom: 10, minLabelPopulation: 500 },
  { zoom: 11, minCityPopulation: 70_000, minLabelPopulation: 500 },
  { zoom: MAX_TILE_ZOOM, minCityPopulation: 70_000, minLabelPopulation: 500 },
];
