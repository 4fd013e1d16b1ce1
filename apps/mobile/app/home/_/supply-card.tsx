import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chevron } from "@/components/ui/chevron";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

import { CostTile } from "./cost-tile";

type SupplyCardProps = { supply: Schemas["SupplySummary"] };

export function SupplyCard({ supply }: SupplyCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const tariffName =
    supply.tariff_name === null
      ? t("home.tariffUnknown")
      : supply.tariff_name || t("home.typedPrices");
  const savingEur = roundSaving(
    supply.best_saving_eur,
    supply.current_annual_eur,
  );
  const isSavingAtRisk =
    savingEur > 0 && (supply.best_recent_saving_eur ?? 0) < 0;
  return (
    <Card
      onPress={() =>
        navigation.navigate("Supply", { supplyId: supply.supply_id })
      }
    >
      <ListItem
        leading={<IconDisc name={supply.kind === "gas" ? "flame" : "flash"} />}
        title={supply.alias}
        description={`${t(`supply.kinds.${supply.kind}`)} · ${tariffName}`}
        trailing={<Chevron />}
      />
      {supply.missing_data && (
        <Notice message={t(`compare.missing.${supply.missing_data}.title`)} />
      )}
      {supply.best_saving_eur !== null && (
        <View className="flex-row gap-2">
          <CostTile supply={supply} />
          {savingEur > 0 ? (
            <StatTile
              isSaving
              label={t("home.saving")}
              value={`${formatter.formatEuros(savingEur)}${t("common.perYearShort")}`}
            />
          ) : (
            <StatTile
              label={t("compare.badges.current")}
              value={t("home.alreadyBest")}
            />
          )}
        </View>
      )}
      {isSavingAtRisk && (
        <Notice tone="warning" message={t("home.savingAtRisk")} />
      )}
    </Card>
  );
}
