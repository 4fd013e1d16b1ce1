import type { StationsServices } from "@/lib/wiring/stations";

export function createStationsServices(_apiUrl: string): StationsServices {
  return {};
}
