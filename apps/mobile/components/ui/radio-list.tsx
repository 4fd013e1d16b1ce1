import { View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

type RadioListProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** Selects one of a few options whose labels need a full row. */
export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              "flex-row items-center border-2",
              isSelected ? "border-primary" : "border-secondary",
            )}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              color={isSelected ? "primary" : "input"}
            />
            <Text className="flex-1">{option.label}</Text>
          </Card>
        );
      })}
    </View>
  );
}
