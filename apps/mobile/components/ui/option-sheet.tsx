import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ChoiceProps } from "./choice";
import { Icon } from "./icon";
import { Overlay } from "./overlay";
import { Text } from "./text";

type OptionSheetProps<Value extends string> = ChoiceProps<Value> & {
  isOpen: boolean;
  onClose: () => void;
};

export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOpen,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function selectOption(newValue: Value): void {
    onClose();
    onChange(newValue);
  }

  return (
    <Overlay isOpen={isOpen} onClose={onClose}>
      <Pressable
        role="button"
        aria-label={t("common.cancel")}
        onPress={onClose}
        className="flex-1"
      />
      <View
        className="max-h-[80%] rounded-t-2xl bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <Text variant="heading" role="heading" className="p-5 pb-2">
          {label}
        </Text>
        <ScrollView
          role="radiogroup"
          aria-label={label}
          contentContainerClassName="pb-3"
        >
          {options.map(option => (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectOption(option.value)}
              className="min-h-12 flex-row items-center gap-3 px-5 active:bg-secondary"
            >
              <Text
                variant={option.value === value ? "strong" : "body"}
                className="flex-1"
              >
                {option.label}
              </Text>
              {option.value === value && <Icon name="checkmark" />}
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}
