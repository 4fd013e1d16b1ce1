import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type ImportResultProps = { summary: Schemas["ImportSummary"] };

export function ImportResult({ summary }: ImportResultProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <EmptyState
      icon="checkmark"
      title={t("consumptionImport.done", {
        count: summary.hour_count,
        hours: formatter.formatNumber(summary.hour_count),
      })}
      message={t("common.dateRange", {
        start: formatter.formatDate(summary.first_hour_start),
        end: formatter.formatDate(summary.last_hour_start),
      })}
    >
      <View className="flex-row gap-2">
        <StatTile
          label={t("consumptionImport.imported")}
          value={formatter.formatQuantity(summary.import_kwh, "kWh")}
        />
        {summary.export_kwh !== null && (
          <StatTile
            label={t("consumptionImport.exported")}
            value={formatter.formatQuantity(summary.export_kwh, "kWh")}
          />
        )}
      </View>
    </EmptyState>
  );
}
