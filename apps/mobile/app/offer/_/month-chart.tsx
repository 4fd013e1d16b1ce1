import { useTranslation } from "react-i18next";

import { BarChart, type BarGroup } from "@/components/charts/bar-chart";
import { Legend } from "@/components/charts/legend";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

const SERIES = [
  { key: "current_eur", color: "chart-muted" },
  { key: "offer_eur", color: "primary" },
] as const;

type MonthChartProps = { months: Schemas["MonthComparison"][] };

export function MonthChart({ months }: MonthChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const series = SERIES.filter(({ key }) =>
    months.some(month => month[key] !== null),
  );

  function buildGroup(month: Schemas["MonthComparison"]): BarGroup {
    const amounts = series.map(
      ({ key }) =>
        `${t(`offer.series.${key}`)} ${formatter.formatEuros(month[key] ?? 0, 2)}`,
    );
    return {
      key: month.month,
      axisLabel: formatter.formatDate(month.month, "monthInitial"),
      description: [
        formatter.formatDate(month.month, "shortMonthYear"),
        ...amounts,
      ].join(" · "),
      bars: series.map(({ key, color }) => ({ value: month[key] ?? 0, color })),
    };
  }

  return (
    <>
      <BarChart
        groups={months.map(buildGroup)}
        summary={t("offer.chartSummary")}
        formatTick={amount => formatter.formatEuros(amount)}
      />
      <Legend
        items={series.map(({ key, color }) => ({
          label: t(`offer.series.${key}`),
          color,
        }))}
      />
    </>
  );
}
