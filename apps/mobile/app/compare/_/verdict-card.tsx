import { useTranslation } from "react-i18next";

import { RecentLevelNote } from "@/components/offers/recent-level-note";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

import { ComparisonBasis } from "./comparison-basis";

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
      <RecentLevelNote
        offer={bestOffer}
        isBestOffer={!bestOffer.badges.includes("current")}
      />
      {gasYear && (
        <Text variant="caption" className="text-brand-muted">
          {t(
            gasYear.is_from_bills ? "compare.gasBillBasis" : "compare.gasBasis",
            {
              consumption: formatter.formatQuantity(gasYear.annual_kwh, "kWh"),
            },
          )}
          {"\n"}
          {t(`supply.gas.bands.${gasYear.gas_toll_band}`)}
        </Text>
      )}
      {window && (
        <ComparisonBasis
          window={window}
          offerCount={comparison.results.length}
        />
      )}
    </Card>
  );
}
