import NativeSlider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useColors } from "@/lib/theme/use-colors";

import { IconButton } from "./icon-button";
import { Text } from "./text";

const VALUE_DECIMALS = 6;

type SliderProps = {
  label: string;
  /** `value` formatted with its unit. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
};

/** A labelled slider. Its two buttons reach the single steps that a thumb would skip. */
export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step,
  onChange,
}: SliderProps) {
  const { t } = useTranslation();
  const colors = useColors();

  // The native control reports 32-bit floats, such as 4.599999904.
  function snapToStep(rawValue: number): void {
    const snapped = minimum + Math.round((rawValue - minimum) / step) * step;
    const clamped = Math.min(Math.max(snapped, minimum), maximum);
    onChange(Number(clamped.toFixed(VALUE_DECIMALS)));
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink">{label}</Text>
        <Text variant="value">{valueText}</Text>
      </View>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="remove-circle-outline"
          label={t("common.slider.decrease", { label })}
          disabled={value <= minimum}
          onPress={() => snapToStep(value - step)}
        />
        <NativeSlider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          style={{ flex: 1, height: 44 }}
          tapToSeek
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          onValueChange={snapToStep}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors["chart-muted"]}
          thumbTintColor={colors.primary}
        />
        <IconButton
          icon="add-circle-outline"
          label={t("common.slider.increase", { label })}
          disabled={value >= maximum}
          onPress={() => snapToStep(value + step)}
        />
      </View>
    </View>
  );
}
