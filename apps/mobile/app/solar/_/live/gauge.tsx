import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";
import type { ColorToken } from "@/lib/theme/colors";

import { GaugeArc } from "./gauge-arc";

const DECIMALS = 2;
// The figure has to fit inside the arc.
const MAX_FONT_SCALE = 1.3;

type GaugeProps = {
  label: string;
  icon: IconName;
  color: ColorToken;
  /** Null is unknown, which is not zero. */
  value: number | null;
  maximum: number;
  unit: string;
  isStale: boolean;
};

export function Gauge({
  label,
  icon,
  color,
  value,
  maximum,
  unit,
  isStale,
}: GaugeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isKnown = value !== null;
  const staleNote = isKnown && isStale && t("common.stale");
  const quantity = isKnown
    ? formatter.formatQuantity(value, unit, DECIMALS)
    : t("solar.unknown");
  return (
    <Card
      accessible
      role="img"
      aria-label={[label, quantity, staleNote].filter(Boolean).join(", ")}
      className="flex-1 items-center gap-1 px-2"
    >
      <View>
        <GaugeArc
          fraction={(value ?? 0) / maximum}
          color={isStale ? "chart-muted" : color}
        />
        <View className="absolute inset-0 items-center justify-center pt-6">
          <Text
            variant="title"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={
              isKnown && !isStale ? undefined : "text-muted-foreground"
            }
          >
            {isKnown ? formatter.formatNumber(value, DECIMALS) : "–"}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isKnown ? unit : t("solar.unknown")}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} />
        <Text variant="strong" className="shrink">
          {label}
        </Text>
      </View>
      {staleNote && (
        <Text variant="label" className="text-center text-warning">
          {staleNote}
        </Text>
      )}
    </Card>
  );
}
