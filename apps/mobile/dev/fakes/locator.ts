import type { Position } from "@/lib/map/geometry";
import type { Locator } from "@/lib/service-types/map";

const TIMEOUT_MS = 10_000;

function getPosition(): Promise<Position | null> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout: TIMEOUT_MS, maximumAge: TIMEOUT_MS },
    ),
  );
}

export const browserLocator: Locator = {
  requestPermission: async () => (await getPosition()) !== null,
  getPosition,
};
