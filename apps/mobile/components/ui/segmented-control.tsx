import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import type { ChoiceProps } from "./choice";
import { Text } from "./text";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-secondary p-[3px]"
    >
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={mergeClasses(
            "min-h-11 shrink grow items-center justify-center rounded-[11px] px-2 py-1 active:opacity-70",
            option.value === value ? "bg-selected" : "bg-transparent",
          )}
        >
          <Text variant="label" className="text-center">
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
