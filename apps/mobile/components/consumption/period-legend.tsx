import { useTranslation } from "react-i18next";

import { Legend, type LegendItem } from "@/components/charts/legend";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { EXPORT_COLOR, PERIODS } from "@/lib/periods";

type PeriodLegendProps = { total: Schemas["ConsumptionTotal"] };

export function PeriodLegend({ total }: PeriodLegendProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const items = PERIODS.map((period, index): LegendItem => {
    const share = (total.period_kwh[index] ?? 0) / (total.import_kwh || 1);
    const percent = formatter.formatPercent(Math.round(100 * share));
    return {
      label: `${t(`common.periods.${period}`)} ${percent}`,
      color: `period-${period}`,
    };
  });
  if (total.export_kwh) {
    const energy = formatter.formatQuantity(total.export_kwh, "kWh", 1);
    items.push({
      label: t("consumption.exported", { energy }),
      color: EXPORT_COLOR,
    });
  }
  return <Legend items={items} />;
}
