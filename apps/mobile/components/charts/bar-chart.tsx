import { scaleLinear } from "d3-scale";
import { useState } from "react";
import { View } from "react-native";
import { G, Rect } from "react-native-svg";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

import { ChartCaption } from "./chart-caption";
import { ChartFrame, type ChartPoint } from "./chart-frame";
import type { ChartColumn } from "./column-labels";
import { ColumnLabels } from "./column-labels";
import { BAR_FILL_RATIO, findColumnIndex, MAX_BAR_WIDTH } from "./shapes";
import { TICK_COUNT, ValueAxis } from "./value-axis";

const HEIGHT = 150;
const MARGIN = { top: 8, bottom: 20, left: 44 };

export type BarGroup = ChartColumn & {
  /** Shown when the group is touched. */
  description: string;
  bars: { value: number; color: ColorToken }[];
};

type BarChartProps = {
  groups: BarGroup[];
  summary: string;
  formatTick: (value: number) => string;
};

export function BarChart({ groups, summary, formatTick }: BarChartProps) {
  const colors = useColors();
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedGroup = groups.find(group => group.key === selectedKey);
  const values = groups.flatMap(group => group.bars.map(bar => bar.value));
  const scale = scaleLinear(
    [Math.min(0, ...values), Math.max(0, ...values)],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(TICK_COUNT);

  function selectGroup({ x, width }: ChartPoint): void {
    const group = groups[findColumnIndex(x, MARGIN.left, width, groups.length)];
    setSelectedKey(group === selectedGroup ? undefined : group?.key);
  }

  function renderGroup(group: BarGroup, index: number, groupWidth: number) {
    const center = MARGIN.left + (index + 0.5) * groupWidth;
    const barWidth = Math.min(
      (groupWidth * BAR_FILL_RATIO) / group.bars.length,
      MAX_BAR_WIDTH,
    );
    return (
      <G
        key={group.key}
        opacity={selectedGroup && group !== selectedGroup ? 0.4 : 1}
      >
        {group.bars.map((bar, barIndex) => (
          <Rect
            key={bar.color}
            x={center + (barIndex - group.bars.length / 2) * barWidth}
            y={scale(Math.max(bar.value, 0))}
            width={barWidth - 1}
            height={Math.abs(scale(bar.value) - scale(0))}
            rx={2.5}
            fill={colors[bar.color]}
          />
        ))}
      </G>
    );
  }

  return (
    <View className="gap-2">
      <ChartFrame height={HEIGHT} summary={summary} onTouch={selectGroup}>
        {width => (
          <>
            <ValueAxis
              scale={scale}
              left={MARGIN.left}
              right={width}
              formatTick={formatTick}
            />
            {groups.map((group, index) =>
              renderGroup(group, index, (width - MARGIN.left) / groups.length),
            )}
            <ColumnLabels
              columns={groups}
              left={MARGIN.left}
              right={width}
              y={HEIGHT - 4}
            />
          </>
        )}
      </ChartFrame>
      <ChartCaption
        selection={selectedGroup?.description}
        placeholder={summary}
      />
    </View>
  );
}
