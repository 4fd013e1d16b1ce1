import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Slider } from "@/components/ui/slider";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type PowerSliderProps = {
  label: string;
  demand: Schemas["PowerPeriodDemand"];
  options: Schemas["PowerOption"][];
  powerKw: number;
  onChange: (powerKw: number) => void;
};

/** Slides over option indexes, because the standard steps fall between the tenths. */
export function PowerSlider({
  label,
  demand,
  options,
  powerKw,
  onChange,
}: PowerSliderProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { peak_hourly_kw: peakKw, maximum_demand_kw: maximumKw } = demand;
  const formatDemand = (kw: number): string =>
    formatter.formatQuantity(kw, "kW", 2);
  const demandLabels = [
    peakKw !== null && t("power.hourlyPeak", { power: formatDemand(peakKw) }),
    maximumKw !== null &&
      t("power.maximumDemand", { power: formatDemand(maximumKw) }),
  ].filter(text => text !== false);
  return (
    <View>
      <Slider
        label={label}
        valueText={formatter.formatPower(powerKw)}
        value={options.findIndex(option => option.power_kw === powerKw)}
        minimum={0}
        maximum={options.length - 1}
        step={1}
        onChange={index => onChange(options[index]?.power_kw ?? powerKw)}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {demandLabels.map(text => (
          <Text key={text} variant="caption">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
