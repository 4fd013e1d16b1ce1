import { useTranslation } from "react-i18next";

import { Legend } from "@/components/charts/legend";
import { LineChart } from "@/components/charts/line-chart";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { getLocalIsoDate } from "@/lib/dates";
import { useFormatter } from "@/lib/format";

import { convertToKw } from "./kilowatts";

const SERIES = [
  {
    name: "production",
    powerKey: "pv_w",
    energyKey: "production_kwh",
    color: "accent",
  },
  {
    name: "consumption",
    powerKey: "load_w",
    energyKey: "consumption_kwh",
    color: "primary",
  },
] as const;
const X_TICKS = [0, 6, 12, 18, 24].map(hour => ({
  x: hour * 60,
  label: `${hour}h`,
}));
const TOUCH_TOLERANCE_MINUTES = 15;

type Series = (typeof SERIES)[number];
type TodayChartProps = { day: Schemas["SolarDay"] };

export function TodayChart({ day }: TodayChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // Saved data can be from an earlier day.
  const title =
    day.date === getLocalIsoDate(0)
      ? t("solar.today.title")
      : formatter.formatDate(day.date);

  function describeTotal({ name, energyKey }: Series): string {
    const energyKwh = day[energyKey];
    const label = t(`solar.${name}`);
    return energyKwh === null
      ? label
      : `${label} ${formatter.formatQuantity(energyKwh, "kWh", 1)}`;
  }

  function describePower(
    { name, powerKey }: Series,
    point: Schemas["SolarChartPoint"],
  ): string {
    const powerKw = convertToKw(point[powerKey]);
    const quantity =
      powerKw === null
        ? t("solar.unknown")
        : formatter.formatQuantity(powerKw, "kW", 2);
    return `${t(`solar.${name}`)} ${quantity}`;
  }

  function describePosition(minute: number): string {
    const point = findNearestPoint(day.points, minute);
    if (!point) return t("solar.today.gap");
    return [
      formatClockTime(point.clock_minute),
      ...SERIES.map(series => describePower(series, point)),
    ].join(" · ");
  }

  if (day.points.length === 0) {
    return <Section title={title} description={t("solar.today.empty")} />;
  }
  return (
    <Section title={title}>
      <Legend
        items={SERIES.map(series => ({
          label: describeTotal(series),
          color: series.color,
        }))}
      />
      <LineChart
        series={SERIES.map(({ name, powerKey, color }) => ({
          color,
          isFilled: name === "production",
          points: day.points.map(point => ({
            x: point.clock_minute,
            y: convertToKw(point[powerKey]),
          })),
        }))}
        xDomain={[0, 24 * 60]}
        xTicks={X_TICKS}
        summary={t("solar.today.summary")}
        formatTick={powerKw => formatter.formatQuantity(powerKw, "kW", 2)}
        describePosition={describePosition}
      />
    </Section>
  );
}

function findNearestPoint(
  points: Schemas["SolarChartPoint"][],
  minute: number,
): Schemas["SolarChartPoint"] | undefined {
  const distances = points.map(point => Math.abs(point.clock_minute - minute));
  return points[
    distances.indexOf(Math.min(TOUCH_TOLERANCE_MINUTES, ...distances))
  ];
}

function formatClockTime(clockMinute: number): string {
  return `${Math.floor(clockMinute / 60)}:${String(clockMinute % 60).padStart(2, "0")}`;
}
