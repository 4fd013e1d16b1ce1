import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/lib/i18n";
import type { AlertLink, Notifier } from "@/lib/service-types/notifier";

const CHANNEL_ID = "alerts";

/** Every notification is silent, because the background task can run at night. */
export function createNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // `status` is no guide: Android 13 reports "denied" before the first prompt.
      const { granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "requestable" : "blocked";
    },

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
    },

    async showNotification({ title, body, link }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: link.id,
        content: { title, body, data: link, sound: false },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },

    dismissNotification: Notifications.dismissNotificationAsync,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
    onPress: addPressListener,
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("alerts.title"),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

function addPressListener(handler: (link: AlertLink) => void): () => void {
  function handleResponse({
    notification,
  }: Notifications.NotificationResponse): void {
    // Otherwise the next listener would handle the same press.
    Notifications.clearLastNotificationResponse();
    handler(notification.request.content.data as AlertLink);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
