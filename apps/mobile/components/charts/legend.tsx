import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

export type LegendItem = { label: string; color: ColorToken };

type LegendProps = { items: LegendItem[] };

export function Legend({ items }: LegendProps) {
  const colors = useColors();
  return (
    <View className="shrink flex-row flex-wrap gap-x-3 gap-y-1">
      {items.map(item => (
        <View key={item.color} className="flex-row items-center gap-1.5">
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: colors[item.color] }}
          />
          <Text variant="caption">{item.label}</Text>
        </View>
      ))}
    </View>
  );
}
