import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { SupplyTabs } from "@/app/navigation/supply-tabs";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { IconButton } from "@/components/ui/icon-button";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { SupplyContext, useSupplyQuery } from "@/lib/supply";

export function SupplyScreen({ navigation, route }: ScreenProps<"Supply">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { supplyId } = route.params;
  const supplyQuery = useSupplyQuery(supplyId);

  function describeSupply(supply: Schemas["Supply"]): string {
    const powers = [
      ...new Set([supply.power_p1_kw, supply.power_p2_kw]),
    ].filter(powerKw => powerKw !== null);
    return [
      t(`supply.kinds.${supply.kind}`),
      ...powers.map(powerKw => formatter.formatQuantity(powerKw, "kW", 3)),
    ].join(" · ");
  }

  return (
    <Screen
      title={supplyQuery.data?.alias ?? t("supply.title")}
      subtitle={supplyQuery.data && describeSupply(supplyQuery.data)}
      action={
        <IconButton
          icon="settings-outline"
          label={t("supply.edit")}
          onPress={() => navigation.navigate("EditSupply", { supplyId })}
        />
      }
    >
      <QueryState query={supplyQuery}>
        {supply => (
          <SupplyContext value={supply}>
            <SupplyTabs />
          </SupplyContext>
        )}
      </QueryState>
    </Screen>
  );
}
