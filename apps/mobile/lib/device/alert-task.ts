import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { notifyUnreadAlerts } from "@/lib/alerts/notifications";
import type { BackgroundTask } from "@/lib/alerts/socket-push-gateway";
import { getRuntime } from "@/lib/runtime";
import type { Services } from "@/lib/services";

const TASK_NAME = "notify-unread-alerts";
const MINIMUM_INTERVAL_MINUTES = 180;

/** Call from the entry point: the system starts the task without mounting any component. */
export function defineAlertTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    try {
      await notifyUnreadAlerts(getRuntime(services));
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`The background task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const alertTask: BackgroundTask = {
  register: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
