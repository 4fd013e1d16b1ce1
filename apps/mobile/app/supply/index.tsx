import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { SupplyTabs } from "@/app/navigation/supply-tabs";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { IconButton } from "@/components/ui/icon-button";
import { useMeterQuery, useRefreshOnSync } from "@/lib/meter";
import { SupplyContext, useSupplyQuery } from "@/lib/supply";

import { useSubtitle } from "./_/use-subtitle";

export function SupplyScreen({ navigation, route }: ScreenProps<"Supply">) {
  const { t } = useTranslation();
  const { supplyId } = route.params;
  const supplyQuery = useSupplyQuery(supplyId);
  const supply = supplyQuery.data;
  const meter = useMeterQuery(supplyId, supply?.kind === "electricity").data;
  // The `route` prop does not change with the nested tab.
  const tabName = useNavigationState(state =>
    getFocusedRouteNameFromRoute(
      state.routes.find(({ key }) => key === route.key) ?? route,
    ),
  );
  const subtitle = useSubtitle(tabName, supply, meter);
  useRefreshOnSync(meter);

  return (
    <Screen
      title={supply?.alias ?? t("supply.title")}
      subtitle={subtitle}
      action={
        <IconButton
          icon="settings-outline"
          label={t("supply.edit")}
          onPress={() => navigation.navigate("EditSupply", { supplyId })}
        />
      }
    >
      <QueryState query={supplyQuery}>
        {loadedSupply => (
          <SupplyContext value={loadedSupply}>
            <SupplyTabs />
          </SupplyContext>
        )}
      </QueryState>
    </Screen>
  );
}
