import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddBillButton } from "@/components/bills/add-bill-button";
import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useSupply } from "@/lib/supply";

import { Proposal } from "./proposal";

type RecommendationProps = { advice: Schemas["PowerAdvice"] };

export function Recommendation({ advice }: RecommendationProps) {
  const { t } = useTranslation();
  const supplyId = useSupply().id;
  if (!advice.recommended) {
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t("power.noAdvice.title")}
        message={t("power.noAdvice.message")}
      >
        <ReadingSourceButtons supplyId={supplyId} />
        <AddBillButton supplyId={supplyId} />
      </EmptyState>
    );
  }
  return (
    <>
      <Card variant="brand">
        <Proposal
          label={t("power.recommended")}
          proposal={advice.recommended}
        />
        {advice.covering && (
          <>
            <View className="h-px bg-brand-light" />
            <Proposal label={t("power.covering")} proposal={advice.covering} />
          </>
        )}
      </Card>
      {advice.measured_day_count === 0 && (
        <Notice message={t("power.fromMaximumDemand")} />
      )}
      {advice.is_partial && (
        <Notice
          tone="warning"
          message={t("power.partial", { days: advice.measured_day_count })}
        />
      )}
    </>
  );
}
