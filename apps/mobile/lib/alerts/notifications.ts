import AsyncStorage from "@react-native-async-storage/async-storage";

import type { ApiClient } from "@/lib/api/client";
import type { ApiConnection } from "@/lib/api/subscription";
import type { Schemas } from "@/lib/api/types";
import { i18n, restoreLanguage } from "@/lib/i18n";
import { roundSaving } from "@/lib/savings";
import { createSerialQueue } from "@/lib/serial-queue";
import type { AlertNotification, Notifier } from "@/lib/service-types/notifier";

type Alert = Schemas["Alert"];

const HAS_PROMPTED_KEY = "has-prompted-for-notifications";
const NOTIFIED_IDS_KEY = "notified-alert-ids";
// The API lists at most 100 alerts, so an older id cannot be delivered again.
const MAX_NOTIFIED_ID_COUNT = 100;

// The socket and the background task can deliver the same alert concurrently.
const enqueueTask = createSerialQueue();

export async function requestPermissionOnce(notifier: Notifier): Promise<void> {
  if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return;
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, "true");
  await notifier.requestPermission();
}

/** An alert that a newer one for its supply has superseded is left out. */
export async function fetchUnreadAlerts(client: ApiClient): Promise<Alert[]> {
  const { data: alerts, response } = await client.GET("/alerts");
  if (!alerts) throw new Error(`GET /alerts answered ${response.status}.`);
  return alerts.filter(
    alert =>
      !alert.read &&
      alert === alerts.find(({ supply_id }) => supply_id === alert.supply_id),
  );
}

/** The background task. It can run before any component has mounted. */
export async function notifyUnreadAlerts({
  services,
  session,
  client,
}: ApiConnection): Promise<void> {
  await Promise.all([session.restoreTokens(), restoreLanguage()]);
  if (!session.isSignedIn()) return;
  for (const alert of await fetchUnreadAlerts(client)) {
    await notifyAlertOnce(services.notifier, alert);
  }
}

export function notifyAlertOnce(
  notifier: Notifier,
  alert: Alert,
): Promise<void> {
  return enqueueTask(async () => {
    const storedIds = await AsyncStorage.getItem(NOTIFIED_IDS_KEY);
    const notifiedIds: string[] = JSON.parse(storedIds ?? "[]");
    if (notifiedIds.includes(alert.id)) return;
    if ((await notifier.getPermission()) !== "granted") return;
    await notifier.showNotification(buildNotification(alert));
    await AsyncStorage.setItem(
      NOTIFIED_IDS_KEY,
      JSON.stringify([...notifiedIds, alert.id].slice(-MAX_NOTIFIED_ID_COUNT)),
    );
  });
}

function buildNotification(alert: Alert): AlertNotification {
  const { id, supply_id, tariff_id } = alert;
  return {
    title: i18n.t("alerts.notification.title", {
      savingEur: roundSaving(alert.saving_eur, alert.current_annual_eur),
    }),
    body: i18n.t("alerts.notification.body", {
      tariff: alert.tariff_name,
      supplier: alert.supplier,
      supply: alert.supply_alias,
    }),
    link: { id, supply_id, tariff_id },
  };
}
