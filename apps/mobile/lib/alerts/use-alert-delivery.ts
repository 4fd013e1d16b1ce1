import { useEffect, useEffectEvent } from "react";

import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime";

import { notifyAlertOnce, requestPermissionOnce } from "./notifications";
import { useOpenAlert } from "./use-open-alert";

/** Turns received alerts into notifications, and a pressed notification into its offer. */
export function useAlertDelivery(): void {
  const { api, queryClient, pushGateway, services } = useRuntime();
  const listedAlerts = api.useQuery("get", "/alerts").data;
  const summary = api.useQuery("get", "/summary").data;
  const hasSupplies = Boolean(summary?.supplies.length);
  const openAlert = useEffectEvent(useOpenAlert());

  const handleAlert = useEffectEvent((alert: Schemas["Alert"]) => {
    // A new alert means a new comparison, which Home and Compare show too.
    if (!listedAlerts?.some(({ id }) => id === alert.id)) {
      queryClient.invalidateQueries();
    }
    notifyAlertOnce(services.notifier, alert).catch(reportFailure);
  });

  useEffect(() => {
    const removeHandler = pushGateway.onReceive(handleAlert);
    // Only sign-out unregisters: Android also unmounts an app that is merely closed.
    pushGateway.register().catch(reportFailure);
    return removeHandler;
  }, [pushGateway]);

  useEffect(() => services.notifier.onPress(openAlert), [services]);

  // With a supply to watch, the user can see what the permission is for.
  useEffect(() => {
    if (hasSupplies)
      requestPermissionOnce(services.notifier).catch(reportFailure);
  }, [hasSupplies, services]);
}

function reportFailure(error: unknown): void {
  console.warn("Alert delivery failed; alerts stay in the list.", error);
}
