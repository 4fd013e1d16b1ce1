import type { Connectivity } from "@/lib/service-types/connectivity";

export const browserConnectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"]) {
      addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
