import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { mergeClasses } from "@/lib/class-names";

type OptionListProps = {
  question: Schemas["QuizQuestion"];
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
};

export function OptionList({
  question,
  selectedIndex,
  onSelect,
}: OptionListProps) {
  return (
    <View role="radiogroup" aria-label={question.text} className="gap-3">
      {question.options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Card
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            className={mergeClasses(
              "flex-row items-center border-2",
              isSelected ? "border-primary" : "border-card",
            )}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              color={isSelected ? "primary" : "input"}
            />
            <Text className="flex-1">{option}</Text>
          </Card>
        );
      })}
    </View>
  );
}
