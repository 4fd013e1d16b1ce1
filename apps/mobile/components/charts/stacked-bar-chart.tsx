import { type ScaleLinear, scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { useFormatter } from "@/lib/format";
import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

import { AxisLabel } from "./axis-label";
import { ChartFrame } from "./chart-frame";
import { type ChartColumn, ColumnLabels } from "./column-labels";
import { QualityMarks } from "./quality-marks";
import {
  BAR_FILL_RATIO,
  type Box,
  findColumnIndex,
  MAX_BAR_WIDTH,
  traceBoxes,
} from "./shapes";
import { TICK_COUNT, ValueAxis } from "./value-axis";

const HEIGHT = 164;
const PLOT = { top: 24, bottom: HEIGHT - 20, left: 34 };

type Segment = { value: number; color: ColorToken };

export type StackedColumn = ChartColumn & {
  /** From the axis outwards; a negative value hangs below it. Empty if there is no data. */
  segments: Segment[];
  isEstimated?: boolean;
};

export type Plot = typeof PLOT & {
  right: number;
  scale: ScaleLinear<number, number>;
};

type StackedBarChartProps = {
  columns: StackedColumn[];
  unit: string;
  summary: string;
  onSelect: (columnIndex: number) => void;
  /** The value axis reaches at least this. */
  minimumTop?: number;
  rightMargin?: number;
  renderOverlay?: (plot: Plot) => ReactNode;
};

export function StackedBarChart({
  columns,
  unit,
  summary,
  onSelect,
  minimumTop = 0,
  rightMargin = 0,
  renderOverlay,
}: StackedBarChartProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const spans = columns.flatMap(stackSegments);
  const ends = spans.map(span => span.end);
  const scale = scaleLinear(
    [Math.min(0, ...ends), Math.max(minimumTop, ...ends) || 1],
    [PLOT.bottom, PLOT.top],
  ).nice(TICK_COUNT);

  function renderPlot(width: number) {
    const right = width - rightMargin;
    const columnWidth = (right - PLOT.left) / columns.length;
    const barWidth = Math.min(
      Math.max(columnWidth * BAR_FILL_RATIO, 1),
      MAX_BAR_WIDTH,
    );
    const buildBox = (index: number, start: number, end: number): Box => ({
      x: PLOT.left + (index + 0.5) * columnWidth - barWidth / 2,
      y: scale(Math.max(start, end)),
      width: barWidth,
      height: Math.abs(scale(start) - scale(end)),
    });
    const bars = spans.map(span => ({
      ...span,
      ...buildBox(span.index, span.start, span.end),
    }));
    return (
      <>
        <AxisLabel x={PLOT.left - 6} y={10} anchor="end" text={unit} />
        <ValueAxis
          scale={scale}
          left={PLOT.left}
          right={right}
          formatTick={value => formatter.formatNumber(Math.abs(value), 2)}
        />
        {[...new Set(bars.map(bar => bar.color))].map(color => (
          <Path
            key={color}
            d={traceBoxes(bars.filter(bar => bar.color === color))}
            fill={colors[color]}
          />
        ))}
        <QualityMarks
          estimated={bars.filter(bar => bar.isEstimated)}
          missing={columns.flatMap((column, index) =>
            column.segments.length === 0 ? [buildBox(index, 0, 0)] : [],
          )}
        />
        <ColumnLabels
          columns={columns}
          left={PLOT.left}
          right={right}
          y={HEIGHT - 4}
        />
        {renderOverlay?.({ ...PLOT, right, scale })}
      </>
    );
  }

  return (
    <ChartFrame
      height={HEIGHT}
      summary={summary}
      onTouch={({ x, width }) =>
        onSelect(
          findColumnIndex(x, PLOT.left, width - rightMargin, columns.length),
        )
      }
    >
      {renderPlot}
    </ChartFrame>
  );
}

type Span = {
  index: number;
  start: number;
  end: number;
  color: ColorToken;
  isEstimated?: boolean;
};

function stackSegments(
  { segments, isEstimated }: StackedColumn,
  index: number,
): Span[] {
  return segments.map(({ value, color }, segmentIndex) => {
    const start = segments
      .slice(0, segmentIndex)
      .filter(inner => Math.sign(inner.value) === Math.sign(value))
      .reduce((sum, inner) => sum + inner.value, 0);
    return { index, start, end: start + value, color, isEstimated };
  });
}
