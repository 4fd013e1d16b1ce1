import type { MetersServices } from "@/lib/wiring/meters";

export function createMetersServices(_apiUrl: string): MetersServices {
  return {};
}
