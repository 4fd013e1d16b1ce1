import type { Schemas } from "@/lib/api/types";

/** What is needed to open an alert's offer. */
export type AlertLink = Pick<
  Schemas["Alert"],
  "id" | "supply_id" | "tariff_id"
>;

export type AlertNotification = {
  title: string;
  body: string;
  link: AlertLink;
};

/** When it is "blocked", only the system settings can grant it. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

/** Local notifications. */
export type Notifier = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  showNotification(notification: AlertNotification): Promise<void>;
  dismissNotification(alertId: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  onPress(handler: (link: AlertLink) => void): () => void;
};
