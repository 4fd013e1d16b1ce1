import { useTranslation } from "react-i18next";

import { labelHour } from "@/components/charts/date-labels";
import type { LegendItem } from "@/components/charts/legend";
import type { StackedColumn } from "@/components/charts/stacked-bar-chart";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { EXPORT_COLOR, PERIODS } from "@/lib/periods";

type HourColumn = StackedColumn &
  LegendItem & { value: string; notes: string[] };

/** Describes each hour once, for both the chart and the list. */
export function useHourColumns(
  hours: Schemas["HourConsumption"][],
): HourColumn[] {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return hours.map(hour => {
    const { import_kwh: importKwh, export_kwh: exportKwh } = hour;
    // `hour_start` is in the supply's time zone, which the phone's may not be.
    const clockHour = Number(hour.hour_start.slice(11, 13));
    const period = PERIODS[hour.period_index] ?? "p3";
    const color = `period-${period}` as const;
    const range = t("common.hourRange", {
      start: clockHour,
      end: clockHour + 1,
    });
    return {
      key: hour.hour_start,
      axisLabel: labelHour(clockHour),
      segments:
        importKwh === null
          ? []
          : [
              { value: importKwh, color },
              { value: -(exportKwh ?? 0), color: EXPORT_COLOR },
            ],
      isEstimated: hour.is_estimated,
      color,
      label: `${range} · ${t(`common.periods.${period}`)}`,
      value:
        importKwh === null
          ? t("common.chart.quality.missing")
          : formatter.formatReading(importKwh),
      notes: [
        ...(exportKwh
          ? [
              t("consumption.exported", {
                energy: formatter.formatReading(exportKwh),
              }),
            ]
          : []),
        ...(hour.is_estimated ? [t("common.chart.quality.estimated")] : []),
      ],
    };
  });
}
