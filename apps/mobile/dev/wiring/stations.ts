import { browserLocator } from "@/dev/fakes/locator";
import { BrowserMapView } from "@/dev/fakes/map-view";
import type { StationsServices } from "@/lib/wiring/stations";

export function createStationsServices(_apiUrl: string): StationsServices {
  return { MapView: BrowserMapView, locator: browserLocator };
}
