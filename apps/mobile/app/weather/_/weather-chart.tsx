import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChartCaption } from "@/components/charts/chart-caption";
import { labelDay, MAX_DAYS_IN_MONTH } from "@/components/charts/date-labels";
import { Legend } from "@/components/charts/legend";
import { QualityLegend } from "@/components/charts/quality-legend";
import { StackedBarChart } from "@/components/charts/stacked-bar-chart";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import {
  TEMPERATURE_AXIS_WIDTH,
  TemperatureOverlay,
} from "./temperature-overlay";

type WeatherDay = Schemas["WeatherDay"];
type WeatherChartProps = { days: WeatherDay[] };

/** At least one of `days` has a temperature. */
export function WeatherChart({ days }: WeatherChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const selected = days[selectedIndex];
  const formatDegrees = (celsius: number): string =>
    formatter.formatQuantity(celsius, "°C", 1);
  const means = days.flatMap(day => day.mean_c ?? []);
  const summary = t("weather.summary", {
    lowest: formatDegrees(Math.min(...means)),
    highest: formatDegrees(Math.max(...means)),
  });

  function getAxisLabel(
    { date }: WeatherDay,
    index: number,
  ): string | undefined {
    if (days.length <= MAX_DAYS_IN_MONTH)
      return labelDay(date, index, days.length, formatter);
    return date.endsWith("-15")
      ? formatter.formatDate(date, "monthInitial")
      : undefined;
  }

  function describeDay({
    date,
    import_kwh,
    mean_c,
    min_c,
    max_c,
  }: WeatherDay): string {
    return [
      formatter.formatDate(date),
      import_kwh !== null && formatter.formatQuantity(import_kwh, "kWh", 1),
      mean_c !== null &&
        t("weather.day.mean", { temperature: formatDegrees(mean_c) }),
      min_c !== null &&
        t("weather.day.min", { temperature: formatDegrees(min_c) }),
      max_c !== null &&
        t("weather.day.max", { temperature: formatDegrees(max_c) }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <>
      <StackedBarChart
        columns={days.map((day, index) => ({
          key: day.date,
          axisLabel: getAxisLabel(day, index),
          segments:
            day.import_kwh === null
              ? []
              : [{ value: day.import_kwh, color: "chart-muted" }],
          isEstimated: day.is_estimated,
        }))}
        unit="kWh"
        summary={summary}
        rightMargin={TEMPERATURE_AXIS_WIDTH}
        onSelect={index => setSelectedDate(days[index]?.date)}
        renderOverlay={plot => (
          <TemperatureOverlay
            plot={plot}
            temperatures={days.map(day => day.mean_c)}
            selectedIndex={selectedIndex}
          />
        )}
      />
      <Legend
        items={[
          { label: t("weather.legend.consumption"), color: "chart-muted" },
          { label: t("weather.legend.temperature"), color: "destructive" },
        ]}
      />
      <QualityLegend
        hasEstimated={days.some(day => day.is_estimated)}
        hasMissing={days.some(day => day.import_kwh === null)}
      />
      <ChartCaption
        selection={selected && describeDay(selected)}
        placeholder={summary}
      />
    </>
  );
}
