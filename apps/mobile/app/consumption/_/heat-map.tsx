import { scaleLinear } from "d3-scale";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";

import { AxisLabel } from "@/components/charts/axis-label";
import { ChartFrame } from "@/components/charts/chart-frame";
import {
  type ChartColumn,
  ColumnLabels,
} from "@/components/charts/column-labels";
import { QualityMarks } from "@/components/charts/quality-marks";
import {
  type Box,
  findColumnIndex,
  traceBoxes,
} from "@/components/charts/shapes";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useColors } from "@/lib/theme/use-colors";

import {
  findPeakClockHour,
  findScaleMaximum,
  groupByLevel,
  type HeatCell,
  LEVEL_COUNT,
  listHeatCells,
} from "./heat-cells";

const LEFT = 34;
const ROW_HEIGHT = 7;
const HEIGHT = 24 * ROW_HEIGHT + 20;
// A stroke with round joins gives each cell its corner radius.
const STROKE_WIDTH = 2;
const CELL_INSET = STROKE_WIDTH / 2 + 0.5;
const LABELLED_HOURS = [0, 6, 12, 18];

type HeatMapProps = {
  buckets: Schemas["ConsumptionBucket"][];
  columns: ChartColumn[];
  onSelect: (columnIndex: number) => void;
};

export function HeatMap({ buckets, columns, onSelect }: HeatMapProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const gradient = [
    colors.secondary,
    colors.accent,
    colors["period-p1"],
  ] as const;
  const getColor = scaleLinear([0, 0.5, 1], gradient);
  const cells = listHeatCells(buckets);
  const maximumKwh = findScaleMaximum(cells);
  const layers = groupByLevel(cells, maximumKwh).map((levelCells, level) => ({
    levelCells,
    color: getColor(level / (LEVEL_COUNT - 1)),
  }));
  const peakHour = findPeakClockHour(cells);
  const summary =
    peakHour === null
      ? t("consumption.heatMap.estimated")
      : t("consumption.heatMap.summary", {
          start: peakHour,
          end: peakHour + 1,
        });

  function renderCells(width: number) {
    const columnWidth = (width - LEFT) / buckets.length;
    const buildBox = (cell: HeatCell): Box => ({
      x: LEFT + cell.columnIndex * columnWidth,
      y: cell.clockHour * ROW_HEIGHT,
      width: columnWidth,
      height: ROW_HEIGHT,
    });
    return (
      <>
        {layers.map(({ levelCells, color }) => (
          <Path
            key={color}
            d={traceBoxes(levelCells.map(buildBox).map(insetBox))}
            fill={color}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
        <QualityMarks
          estimated={cells.filter(cell => cell.isEstimated).map(buildBox)}
          missing={cells.filter(cell => cell.kwh === null).map(buildBox)}
        />
        {LABELLED_HOURS.map(hour => (
          <AxisLabel
            key={hour}
            x={LEFT - 6}
            y={hour * ROW_HEIGHT + 9}
            anchor="end"
            text={`${hour}h`}
          />
        ))}
        <ColumnLabels
          columns={columns}
          left={LEFT}
          right={width}
          y={HEIGHT - 4}
        />
      </>
    );
  }

  return (
    <View className="gap-2">
      <ChartFrame
        height={HEIGHT}
        summary={summary}
        onTouch={({ x, width }) =>
          onSelect(findColumnIndex(x, LEFT, width, buckets.length))
        }
      >
        {renderCells}
      </ChartFrame>
      <View className="flex-row items-center gap-2">
        <Text variant="caption">0</Text>
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ flex: 1, height: 8, borderRadius: 4 }}
        />
        <Text variant="caption">{`≥\u00a0${formatter.formatQuantity(maximumKwh, "kWh", 1)}`}</Text>
      </View>
      <Text variant="caption">{summary}</Text>
    </View>
  );
}

function insetBox({ x, y, width, height }: Box): Box {
  return {
    x: x + CELL_INSET,
    y: y + CELL_INSET,
    width: Math.max(width - 2 * CELL_INSET, 1),
    height: height - 2 * CELL_INSET,
  };
}
