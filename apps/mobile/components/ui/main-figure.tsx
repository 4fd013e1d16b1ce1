import { View } from "react-native";

import { Text } from "./text";

type MainFigureProps = { label: string; value: string; unit?: string };

/** The answer to a screen's question, for a brand card. */
export function MainFigure({ label, value, unit }: MainFigureProps) {
  return (
    <View accessible>
      <Text variant="caption" className="text-brand-muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="figure" className="text-accent">
          {value}
        </Text>
        {unit && <Text className="text-brand-foreground">{unit}</Text>}
      </View>
    </View>
  );
}
