import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RecentLevelNote } from "@/components/offers/recent-level-note";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

type VerdictCardProps = {
  comparison: Schemas["ComparisonResult"];
  bestOffer: Schemas["RankedOffer"];
};

export function VerdictCard({ comparison, bestOffer }: VerdictCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    current_annual_eur: currentEur,
    gas_year: gasYear,
    reason,
    window,
  } = comparison;
  const savingEur = roundSaving(comparison.best_saving_eur, currentEur);

  function getVerdict(): {
    label: string;
    amountEur: number;
    explanation: string | null;
  } {
    const explanation =
      reason &&
      t(`compare.reasons.${reason.code}`, {
        percent: formatter.formatPercent(reason.percent),
      });
    if (currentEur === null) {
      return {
        label: t("compare.bestCost"),
        amountEur: bestOffer.annual_eur,
        explanation,
      };
    }
    if (savingEur > 0) {
      return {
        label: t("compare.saving", {
          current: formatter.formatEuros(currentEur),
        }),
        amountEur: savingEur,
        explanation,
      };
    }
    return {
      label: t("compare.currentCost"),
      amountEur: currentEur,
      explanation: t("compare.alreadyBest"),
    };
  }

  const verdict = getVerdict();
  return (
    <Card variant="brand" className="gap-2">
      <MainFigure
        label={verdict.label}
        value={formatter.formatEuros(verdict.amountEur)}
        unit={t("common.perYear")}
      />
      {verdict.explanation && (
        <Text className="text-brand-foreground">{verdict.explanation}</Text>
      )}
      <RecentLevelNote offer={bestOffer} />
      {gasYear && (
        <Text variant="caption" className="text-brand-muted">
          {t("compare.gasBasis", {
            consumption: formatter.formatQuantity(gasYear.annual_kwh, "kWh"),
            band: gasYear.gas_toll_band.replace("rl", "RL."),
          })}
        </Text>
      )}
      {window && (
        <Text variant="caption" className="text-brand-muted">
          {t("compare.basis", {
            count: comparison.results.length,
            hours: formatter.formatNumber(window.hour_count),
          })}
          {"\n"}
          {t("common.dateRange", {
            start: formatter.formatDate(window.start),
            end: formatter.formatDate(window.end),
          })}
        </Text>
      )}
      {window?.is_partial && (
        <View className="items-start gap-1">
          <Badge tone="warning" label={t("compare.partialData")} />
          <Text variant="caption" className="text-brand-muted">
            {t("compare.partialDataHint", {
              days: formatter.formatNumber(window.covered_days),
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}
