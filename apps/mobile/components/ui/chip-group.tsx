import { Pressable, ScrollView } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import type { ChoiceProps } from "./choice";
import { Text } from "./text";

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={mergeClasses(
            "min-h-11 justify-center rounded-full px-4 active:opacity-70",
            option.value === value ? "bg-primary" : "bg-card",
          )}
        >
          <Text
            variant="label"
            className={
              option.value === value
                ? "text-primary-foreground"
                : "text-primary"
            }
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
