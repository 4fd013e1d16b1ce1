import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { MainFigure } from "@/components/ui/main-figure";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type AssessmentResultProps = { assessment: Schemas["Assessment"] };

export function AssessmentResult({ assessment }: AssessmentResultProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reason = t(`socialDiscount.reasons.${assessment.reason}`, {
    limit: formatter.formatEuros(assessment.income_limit_eur),
  });
  if (!assessment.category) {
    return (
      <EmptyState
        icon="information-circle-outline"
        title={t("socialDiscount.notEligible")}
        message={reason}
      />
    );
  }
  return (
    <>
      <Card variant="brand" className="gap-2">
        <MainFigure
          label={t(`socialDiscount.eligible.${assessment.category}`)}
          value={formatter.formatPercent(assessment.discount_percent)}
          unit={t("socialDiscount.discount")}
        />
        <Text className="text-brand-foreground">{reason}</Text>
        <Text variant="caption" className="text-brand-muted">
          {t("socialDiscount.limit", {
            limit: formatter.formatQuantity(assessment.annual_limit_kwh, "kWh"),
          })}
          {assessment.percent_valid_to &&
            ` ${t("socialDiscount.validTo", { date: formatter.formatDate(assessment.percent_valid_to) })}`}
        </Text>
      </Card>
      <Section
        title={t("socialDiscount.howToApply")}
        description={t("socialDiscount.estimate")}
      >
        <StepList steps={t("socialDiscount.steps", { returnObjects: true })} />
      </Section>
    </>
  );
}
