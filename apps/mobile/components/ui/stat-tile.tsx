import { View } from "react-native";

import { Text } from "./text";

type StatTileProps = { label: string; value: string; isSaving?: boolean };

export function StatTile({ label, value, isSaving }: StatTileProps) {
  // At a large font scale, a value that cannot wrap shrinks instead of breaking mid-word.
  const canWrap = value.includes(" ");
  return (
    <View className="flex-1 justify-between rounded-xl bg-background p-3">
      <Text variant="caption">{label}</Text>
      <Text
        variant="value"
        numberOfLines={canWrap ? undefined : 1}
        adjustsFontSizeToFit={!canWrap}
        className={isSaving ? "text-success" : undefined}
      >
        {value}
      </Text>
    </View>
  );
}
