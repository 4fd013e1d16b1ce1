import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { Button } from "@/components/ui/button";
import { useSupply } from "@/lib/supply";

type NoReportProps = { needsBill: boolean };

export function NoReport({ needsBill }: NoReportProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  if (needsBill) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t("consumption.noBills.title")}
        message={t("consumption.noBills.message")}
      >
        <Button
          needsServer
          label={t("consumption.addBill")}
          onPress={() => navigation.navigate("BillImport", { supplyId })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t("consumption.noReadings.title")}
      message={t("consumption.noReadings.message")}
    >
      <ReadingSourceButtons />
    </EmptyState>
  );
}
