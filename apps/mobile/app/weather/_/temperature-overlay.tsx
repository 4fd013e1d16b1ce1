import { scaleLinear } from "d3-scale";
import { Line } from "react-native-svg";

import { AxisLabel } from "@/components/charts/axis-label";
import { LinePath } from "@/components/charts/line-path";
import type { Plot } from "@/components/charts/stacked-bar-chart";
import { TICK_COUNT } from "@/components/charts/value-axis";
import { useColors } from "@/lib/theme/use-colors";

export const TEMPERATURE_AXIS_WIDTH = 26;

type TemperatureOverlayProps = {
  plot: Plot;
  /** One per column of the plot. */
  temperatures: (number | null)[];
  /** -1 if no column is selected. */
  selectedIndex: number;
};

export function TemperatureOverlay({
  plot,
  temperatures,
  selectedIndex,
}: TemperatureOverlayProps) {
  const colors = useColors();
  const known = temperatures.filter(celsius => celsius !== null);
  const scale = scaleLinear(
    [Math.min(0, ...known), Math.max(10, ...known)],
    [plot.bottom, plot.top],
  ).nice(TICK_COUNT);
  const getX = scaleLinear(
    [-0.5, temperatures.length - 0.5],
    [plot.left, plot.right],
  );
  const axisX = plot.right + 6;
  return (
    <>
      <AxisLabel x={axisX} y={10} anchor="start" text="°C" />
      {scale.ticks(TICK_COUNT).map(tick => (
        <AxisLabel
          key={tick}
          x={axisX}
          y={scale(tick) + 4}
          anchor="start"
          text={String(tick)}
        />
      ))}
      <LinePath
        color="destructive"
        points={temperatures.map((celsius, index) => ({
          x: getX(index),
          y: celsius === null ? null : scale(celsius),
        }))}
      />
      {selectedIndex >= 0 && (
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.foreground}
        />
      )}
    </>
  );
}
