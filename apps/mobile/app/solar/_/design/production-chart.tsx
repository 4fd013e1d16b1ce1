import { useTranslation } from "react-i18next";

import { BarChart, type BarGroup } from "@/components/charts/bar-chart";
import { Legend } from "@/components/charts/legend";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

const SERIES = [
  { key: "production_kwh", color: "accent" },
  { key: "consumption_kwh", color: "primary" },
] as const;
const DESCRIBED_KEYS = [
  "production_kwh",
  "consumption_kwh",
  "covered_kwh",
] as const;

type ProductionChartProps = { months: Schemas["SolarMonth"][] };

export function ProductionChart({ months }: ProductionChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function buildGroup(month: Schemas["SolarMonth"]): BarGroup {
    const monthName = formatter.formatMonth(month.month);
    const energies = DESCRIBED_KEYS.map(
      key =>
        `${t(`solarDesign.series.${key}`)} ${formatter.formatQuantity(month[key], "kWh")}`,
    );
    return {
      key: monthName,
      axisLabel: monthName.charAt(0).toUpperCase(),
      description: [monthName, ...energies].join(" · "),
      bars: SERIES.map(({ key, color }) => ({ value: month[key], color })),
    };
  }

  return (
    <>
      <BarChart
        groups={months.map(buildGroup)}
        summary={t("solarDesign.energy.chartSummary")}
        formatTick={energyKwh => formatter.formatNumber(energyKwh)}
      />
      <Legend
        items={SERIES.map(({ key, color }) => ({
          label: t(`solarDesign.series.${key}`),
          color,
        }))}
      />
    </>
  );
}
