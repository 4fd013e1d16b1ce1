import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useIsOnline } from "@/lib/use-is-online";

type ChangeTilesProps = { change: Schemas["PowerChange"] | undefined };

export function ChangeTiles({ change }: ChangeTilesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const savingEur = change?.annual_saving_eur ?? null;

  function describePayback(): string {
    if (!change)
      return t(isOnline ? "power.calculating" : "power.needsConnection");
    const count = change.payback_month_count;
    return count === null
      ? t("power.withTaxes")
      : t("power.payback", { count });
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <StatTile
          label={t(
            savingEur !== null && savingEur < 0
              ? "power.annualExtraCost"
              : "power.annualSaving",
          )}
          value={
            savingEur === null
              ? "—"
              : formatter.formatEuros(Math.abs(savingEur))
          }
          isSaving={savingEur !== null && savingEur > 0}
        />
        <StatTile
          label={t("power.fee")}
          value={change ? formatter.formatEuros(change.fee_eur, 2) : "—"}
        />
      </View>
      <Text variant="caption">{describePayback()}</Text>
    </View>
  );
}
