import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Text } from "@/components/ui/text";

import { QualityMarks } from "./quality-marks";

const SWATCH = { x: 0, y: 0, width: 12, height: 12 };

type QualityLegendProps = { hasEstimated: boolean; hasMissing: boolean };

export function QualityLegend({
  hasEstimated,
  hasMissing,
}: QualityLegendProps) {
  if (!hasEstimated && !hasMissing) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {hasEstimated && <QualityItem quality="estimated" />}
      {hasMissing && <QualityItem quality="missing" />}
    </View>
  );
}

type QualityItemProps = { quality: "estimated" | "missing" };

function QualityItem({ quality }: QualityItemProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="rounded-sm border border-input">
        <Svg width={SWATCH.width} height={SWATCH.height}>
          <QualityMarks
            estimated={quality === "estimated" ? [SWATCH] : []}
            missing={quality === "missing" ? [SWATCH] : []}
          />
        </Svg>
      </View>
      <Text variant="caption">{t(`common.chart.quality.${quality}`)}</Text>
    </View>
  );
}
