import { labelDay } from "@/components/charts/date-labels";
import type { StackedColumn } from "@/components/charts/stacked-bar-chart";
import type { Schemas } from "@/lib/api/types";
import type { Formatter } from "@/lib/format";
import { EXPORT_COLOR, PERIODS } from "@/lib/periods";

export function buildColumns(
  report: Schemas["ConsumptionReport"],
  formatter: Formatter,
): StackedColumn[] {
  return report.buckets.map(({ first_day: firstDay, total }, index) => ({
    key: firstDay,
    axisLabel: report.has_monthly_buckets
      ? formatter.formatDate(firstDay, "monthInitial")
      : labelDay(firstDay, index, report.buckets.length, formatter),
    segments: total.hour_count > 0 ? buildSegments(total) : [],
    isEstimated: total.estimated_hour_count > total.hour_count / 2,
  }));
}

function buildSegments(
  total: Schemas["ConsumptionTotal"],
): StackedColumn["segments"] {
  const periodSegments = PERIODS.map((period, index) => ({
    value: total.period_kwh[index] ?? 0,
    color: `period-${period}` as const,
  }));
  return [
    ...periodSegments.reverse(),
    { value: -(total.export_kwh ?? 0), color: EXPORT_COLOR },
  ];
}
