import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { Locator } from "@/lib/service-types/map";

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 10_000;

export const locator: Locator = {
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).granted;
  },

  async getPosition() {
    if (!(await hasServicesEnabledAsync())) return null;
    const location =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentLocation());
    if (!location) return null;
    return { lat: location.coords.latitude, lon: location.coords.longitude };
  },
};

/** Adds the timeout that expo-location lacks. */
function getCurrentLocation(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
