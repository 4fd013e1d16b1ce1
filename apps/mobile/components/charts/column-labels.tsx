import { AxisLabel } from "./axis-label";

export type ChartColumn = { key: string; axisLabel?: string };

type ColumnLabelsProps = {
  columns: ChartColumn[];
  left: number;
  right: number;
  y: number;
};

export function ColumnLabels({ columns, left, right, y }: ColumnLabelsProps) {
  const columnWidth = (right - left) / columns.length;
  return columns.map(({ key, axisLabel }, index) =>
    axisLabel ? (
      <AxisLabel
        key={key}
        x={left + (index + 0.5) * columnWidth}
        y={y}
        anchor="middle"
        text={axisLabel}
      />
    ) : null,
  );
}
