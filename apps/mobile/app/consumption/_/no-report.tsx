import { useTranslation } from "react-i18next";

import { AddBillButton } from "@/components/bills/add-bill-button";
import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { EmptyState } from "@/components/ui/empty-state";
import { useSupply } from "@/lib/supply";

type NoReportProps = { needsBill: boolean };

export function NoReport({ needsBill }: NoReportProps) {
  const { t } = useTranslation();
  const supplyId = useSupply().id;
  if (needsBill) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t("bills.empty.title")}
        message={t("consumption.noBills")}
      >
        <AddBillButton supplyId={supplyId} isPrimary />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t("consumption.noReadings.title")}
      message={t("consumption.noReadings.message")}
    >
      <ReadingSourceButtons supplyId={supplyId} />
    </EmptyState>
  );
}
