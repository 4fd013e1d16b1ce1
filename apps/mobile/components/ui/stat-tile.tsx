import { View } from "react-native";

import { Text } from "./text";

type StatTileProps = { label: string; value: string; isSaving?: boolean };

export function StatTile({ label, value, isSaving }: StatTileProps) {
  return (
    <View className="flex-1 justify-between rounded-xl bg-background p-3">
      <Text variant="caption">{label}</Text>
      <Text variant="value" className={isSaving ? "text-success" : undefined}>
        {value}
      </Text>
    </View>
  );
}
