import { useNavigation } from "@react-navigation/native";

import { useRuntime } from "@/lib/runtime";
import type { AlertLink } from "@/lib/service-types/notifier";

/** Returns the function that opens an alert's offer and marks the alert as read. */
export function useOpenAlert(): (link: AlertLink) => void {
  const navigation = useNavigation();
  const { api, services } = useRuntime();
  // An alert opened offline is marked on reconnection.
  const markRead = api.useMutation("post", "/alerts/{alert_id}/read", {
    networkMode: "online",
  });

  return ({ id, supply_id, tariff_id }) => {
    markRead.mutate({ params: { path: { alert_id: id } } });
    services.notifier.dismissNotification(id);
    navigation.navigate("Offer", { supplyId: supply_id, tariffId: tariff_id });
  };
}
