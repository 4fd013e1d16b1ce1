import { SavedPlacesScreen } from "@/app/saved-places";
import { StationScreen } from "@/app/station";
import { StationGroupScreen } from "@/app/station-group";
import type { Bounds } from "@/lib/map/geometry";
import type { StationFilter } from "@/lib/stations/filter";
import type { FuelType, StationKey } from "@/lib/stations/station";

export type StationsParams = {
  Station: { stationKey: StationKey; fuel: FuelType };
  StationGroup: { bounds: Bounds; filter: StationFilter };
  SavedPlaces: { fuel: FuelType };
};

/** Route name to screen component. */
export const stationsScreens = {
  Station: StationScreen,
  StationGroup: StationGroupScreen,
  SavedPlaces: SavedPlacesScreen,
};
