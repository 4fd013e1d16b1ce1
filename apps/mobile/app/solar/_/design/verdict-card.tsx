import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

import { hasCheaperOffer } from "./cheaper-offer";

type VerdictCardProps = { estimate: Schemas["SolarEstimate"] };

export function VerdictCard({ estimate }: VerdictCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const basis = estimate.current_tariff ? "current_tariff" : "best_offer";
  const saving = estimate[basis];
  if (!saving) return null;

  const context = estimate.is_best_case ? "bestCase" : undefined;
  const cost = formatter.formatEuros(estimate.cost_eur);
  const bestOfferYears = estimate.best_offer?.payback_years ?? null;
  return (
    <Card variant="brand" className="gap-2">
      <MainFigure
        label={t(`solarDesign.verdict.${basis}`, { context })}
        value={formatter.formatEuros(
          roundSaving(saving.saving_eur, saving.baseline_eur),
        )}
        unit={t("common.perYear")}
      />
      <Text className="text-brand-foreground">
        {saving.payback_years === null
          ? t("solarDesign.verdict.neverPaysBack", {
              cost,
              years: estimate.lifetime_years,
            })
          : t("solarDesign.verdict.paysBack", {
              context,
              cost,
              years: formatter.formatNumber(saving.payback_years, 1),
            })}
      </Text>
      {saving.payback_years === null &&
        bestOfferYears !== null &&
        hasCheaperOffer(estimate) && (
          <Text className="text-brand-foreground">
            {t("solarDesign.verdict.paysBackAfterSwitch", {
              years: formatter.formatNumber(bestOfferYears, 1),
            })}
          </Text>
        )}
      {saving.offer.badges.includes("surplus_price_unknown") && (
        <Text variant="caption" className="text-brand-muted">
          {t("solarDesign.verdict.surplusUnpaid")}
        </Text>
      )}
      {estimate.is_partial && (
        <Text variant="caption" className="text-brand-muted">
          {t("solarDesign.verdict.partial")}
        </Text>
      )}
    </Card>
  );
}
