import type { ScaleLinear } from "d3-scale";
import { G, Line } from "react-native-svg";

import { useColors } from "@/lib/theme/use-colors";

import { AxisLabel } from "./axis-label";

export const TICK_COUNT = 3;

type ValueAxisProps = {
  scale: ScaleLinear<number, number>;
  left: number;
  right: number;
  formatTick: (value: number) => string;
};

export function ValueAxis({ scale, left, right, formatTick }: ValueAxisProps) {
  const colors = useColors();
  return scale.ticks(TICK_COUNT).map(tick => (
    <G key={tick}>
      <Line
        x1={left}
        x2={right}
        y1={scale(tick)}
        y2={scale(tick)}
        stroke={colors.secondary}
      />
      <AxisLabel
        x={left - 6}
        y={scale(tick) + 4}
        anchor="end"
        text={formatTick(tick)}
      />
    </G>
  ));
}
