import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Line } from "react-native-svg";

import { ChartCaption } from "@/components/charts/chart-caption";
import { Legend } from "@/components/charts/legend";
import {
  type Plot,
  StackedBarChart,
} from "@/components/charts/stacked-bar-chart";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useColors } from "@/lib/theme/use-colors";

import type { Powers } from "./powers";

type MonthPeak = Schemas["MonthPeak"];
type PeakChartProps = { peaks: MonthPeak[]; powers: Powers };

const getPeakKw = (peak: MonthPeak): number =>
  Math.max(peak.peak_p1_kw, peak.peak_p2_kw);

export function PeakChart({ peaks, powers }: PeakChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selected = peaks[selectedIndex];
  const formatPeak = (kw: number): string =>
    formatter.formatQuantity(kw, "kW", 2);
  const summary = t("power.peaks.summary", {
    power: formatPeak(Math.max(...peaks.map(getPeakKw))),
  });
  // Kept apart from `powers`, so that moving a slider formats no dates.
  const axisLabels = peaks.map(peak =>
    formatter.formatDate(peak.month, "monthInitial"),
  );
  const isExceeded = (peak: MonthPeak): boolean =>
    peak.peak_p1_kw > powers.p1 || peak.peak_p2_kw > powers.p2;

  function renderPowerLines({ left, right, scale }: Plot) {
    return [...new Set([powers.p1, powers.p2])].map(powerKw => (
      <Line
        key={powerKw}
        x1={left}
        x2={right}
        y1={scale(powerKw)}
        y2={scale(powerKw)}
        stroke={colors.foreground}
        strokeDasharray="4 3"
      />
    ));
  }

  return (
    <Section title={t("power.peaks.title")} description={summary}>
      <StackedBarChart
        columns={peaks.map((peak, index) => ({
          key: peak.month,
          axisLabel: axisLabels[index],
          segments: [
            {
              value: getPeakKw(peak),
              color: isExceeded(peak) ? "period-p1" : "chart-muted",
            },
          ],
        }))}
        unit="kW"
        summary={summary}
        minimumTop={Math.max(powers.p1, powers.p2)}
        onSelect={setSelectedIndex}
        renderOverlay={renderPowerLines}
      />
      <Legend
        items={[
          { label: t("power.peaks.above"), color: "period-p1" },
          { label: t("power.peaks.within"), color: "chart-muted" },
        ]}
      />
      <ChartCaption
        selection={
          selected &&
          t("power.peaks.month", {
            month: formatter.formatDate(selected.month, "monthYear"),
            p1: formatPeak(selected.peak_p1_kw),
            p2: formatPeak(selected.peak_p2_kw),
          })
        }
        placeholder={t("power.peaks.hint")}
      />
    </Section>
  );
}
