import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type ComparisonBasisProps = { window: Schemas["Window"]; offerCount: number };

/** Says which hours an electricity comparison rests on. */
export function ComparisonBasis({ window, offerCount }: ComparisonBasisProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const meteredHourCount = window.hour_count - window.estimated_hour_count;
  const hasEstimates = window.estimated_hour_count > 0;
  const hints = [
    hasEstimates &&
      t(
        meteredHourCount > 0
          ? "compare.partlyEstimatedHint"
          : "compare.estimatedHint",
        {
          hours: formatter.formatNumber(window.estimated_hour_count),
        },
      ),
    window.is_partial &&
      t("compare.partialDataHint", {
        days: formatter.formatNumber(window.covered_days),
      }),
  ].filter(Boolean);
  return (
    <>
      <Text variant="caption" className="text-brand-muted">
        {t(meteredHourCount > 0 ? "compare.basis" : "compare.billBasis", {
          count: offerCount,
          hours: formatter.formatNumber(meteredHourCount),
          consumption: formatter.formatQuantity(window.annual_kwh, "kWh"),
        })}
        {"\n"}
        {t("common.dateRange", {
          start: formatter.formatDate(window.start),
          end: formatter.formatDate(window.end),
        })}
      </Text>
      {hints.length > 0 && (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-1.5">
            {hasEstimates && (
              <Badge tone="warning" label={t("compare.estimated")} />
            )}
            {window.is_partial && (
              <Badge tone="warning" label={t("compare.partialData")} />
            )}
          </View>
          <Text variant="caption" className="text-brand-muted">
            {hints.join(" ")}
          </Text>
        </View>
      )}
    </>
  );
}
