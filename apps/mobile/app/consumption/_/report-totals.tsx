import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type ReportTotalsProps = { report: Schemas["ConsumptionReport"] };

export function ReportTotals({ report }: ReportTotalsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isBill = report.billed_kwh !== null;
  return (
    <View className="flex-row gap-2">
      <StatTile
        label={t(isBill ? "consumption.billedEnergy" : "consumption.energy")}
        value={formatter.formatQuantity(
          report.billed_kwh ?? report.total.import_kwh,
          "kWh",
        )}
      />
      <StatTile
        label={t(isBill ? "consumption.billedCost" : "consumption.cost")}
        value={
          report.cost_eur === null
            ? "—"
            : formatter.formatEuros(report.cost_eur, 2)
        }
      />
    </View>
  );
}
