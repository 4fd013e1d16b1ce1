import type { SolarServices } from "@/lib/wiring/solar";

export function createSolarServices(_apiUrl: string): SolarServices {
  return {};
}
