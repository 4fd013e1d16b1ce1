import { View } from "react-native";

import { Text } from "./text";

type DetailRowProps = { label: string; value: string };

export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible className="flex-row flex-wrap gap-x-3">
      <Text className="text-muted-foreground">{label}</Text>
      <Text variant="strong" className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}
