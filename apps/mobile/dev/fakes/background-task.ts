import type { BackgroundTask } from "@/lib/alerts/socket-push-gateway";

/** A browser runs nothing while the app is closed. */
export const stubBackgroundTask: BackgroundTask = {
  register: async () => {},
  unregister: async () => {},
};
