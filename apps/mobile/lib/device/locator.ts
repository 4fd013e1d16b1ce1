import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { Locator } from "@/lib/service-types/map";
import { addTimeout, TimeoutError } from "@/lib/timeout";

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
async function getCurrentLocation(): Promise<LocationObject | null> {
  const location = getCurrentPositionAsync({
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  try {
    return await addTimeout(location, POSITION_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) return null;
    throw error;
  }
}
