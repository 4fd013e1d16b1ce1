import { locator } from "@/lib/device/locator";
import { DeviceMapView } from "@/lib/device/map-view";
import type { StationsServices } from "@/lib/wiring/stations";

export function createStationsServices(_apiUrl: string): StationsServices {
  return { MapView: DeviceMapView, locator };
}
