import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ThresholdLink } from "@/components/alerts/threshold-link";
import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { Screen } from "@/components/screen/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/footnote";
import { useOpenAlert } from "@/lib/alerts/use-open-alert";
import { useApi } from "@/lib/runtime";

import { AlertCard } from "./_/alert-card";
import { PermissionCard } from "./_/permission-card";
import { ReadAllButton } from "./_/read-all-button";

export function AlertsScreen() {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const alertsQuery = useApi().useQuery("get", "/alerts");
  const count = alertsQuery.data?.filter(alert => !alert.read).length ?? 0;
  return (
    <Screen
      title={t("alerts.title")}
      subtitle={count > 0 ? t("alerts.unreadCount", { count }) : undefined}
      action={count > 0 && <ReadAllButton />}
    >
      <QueryState query={alertsQuery}>
        {alerts => (
          <ListContent
            data={alerts}
            keyExtractor={alert => alert.id}
            renderItem={({ item }) => (
              <AlertCard alert={item} onPress={() => openAlert(item)} />
            )}
            ListHeaderComponent={
              <View className="gap-3 pb-3">
                <PermissionCard />
                <ThresholdLink />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon="moon-outline"
                title={t("alerts.empty.title")}
                message={t("alerts.empty.message")}
              />
            }
            ListFooterComponent={
              alerts.length > 0 ? (
                <View className="pt-3">
                  <Footnote>{t("alerts.footnote")}</Footnote>
                </View>
              ) : null
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
