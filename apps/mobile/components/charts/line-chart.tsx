import { scaleLinear } from "d3-scale";
import { useState } from "react";
import { View } from "react-native";
import { Line } from "react-native-svg";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

import { AxisLabel } from "./axis-label";
import { ChartCaption } from "./chart-caption";
import { ChartFrame } from "./chart-frame";
import { LinePath, type LinePoint } from "./line-path";
import { TICK_COUNT, ValueAxis } from "./value-axis";

const HEIGHT = 150;
const MARGIN = { top: 8, right: 12, bottom: 20, left: 44 };

type LineSeries = {
  color: ColorToken;
  isFilled?: boolean;
  /** In data units, by ascending `x`. A null `y` leaves a gap. */
  points: LinePoint[];
};

type LineChartProps = {
  series: LineSeries[];
  xDomain: [number, number];
  xTicks: { x: number; label: string }[];
  summary: string;
  formatTick: (value: number) => string;
  /** Describes the values at the touched `x`, which may lie between points. */
  describePosition: (x: number) => string;
};

export function LineChart({
  series,
  xDomain,
  xTicks,
  summary,
  formatTick,
  describePosition,
}: LineChartProps) {
  const colors = useColors();
  const [selectedX, setSelectedX] = useState<number>();
  const values = series.flatMap(({ points }) => points.map(({ y }) => y ?? 0));
  const yScale = scaleLinear(
    [Math.min(0, ...values), Math.max(0, ...values) || 1],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(TICK_COUNT);
  const createXScale = (width: number) =>
    scaleLinear(xDomain, [MARGIN.left, width - MARGIN.right]).clamp(true);

  function renderPlot(width: number) {
    const xScale = createXScale(width);
    return (
      <>
        <ValueAxis
          scale={yScale}
          left={MARGIN.left}
          right={width - MARGIN.right}
          formatTick={formatTick}
        />
        {xTicks.map(({ x, label }) => (
          <AxisLabel
            key={x}
            x={xScale(x)}
            y={HEIGHT - 4}
            anchor="middle"
            text={label}
          />
        ))}
        {series.map(({ color, isFilled, points }) => (
          <LinePath
            key={color}
            color={color}
            baselineY={isFilled ? yScale(0) : undefined}
            points={points.map(({ x, y }) => ({
              x: xScale(x),
              y: y === null ? null : yScale(y),
            }))}
          />
        ))}
        {selectedX !== undefined && (
          <Line
            x1={xScale(selectedX)}
            x2={xScale(selectedX)}
            y1={MARGIN.top}
            y2={HEIGHT - MARGIN.bottom}
            stroke={colors["muted-foreground"]}
          />
        )}
      </>
    );
  }

  return (
    <View className="gap-2">
      <ChartFrame
        height={HEIGHT}
        summary={summary}
        onTouch={({ x, width }) => setSelectedX(createXScale(width).invert(x))}
      >
        {renderPlot}
      </ChartFrame>
      <ChartCaption
        selection={
          selectedX === undefined ? undefined : describePosition(selectedX)
        }
        placeholder={summary}
      />
    </View>
  );
}
