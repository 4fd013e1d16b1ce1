import { View } from "react-native";

import { Text } from "@/components/ui/text";

type ValueRowProps = { label: string; value: string };

export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <View accessible className="flex-row gap-3">
      <Text className="flex-1">{label}</Text>
      <Text variant="strong" className="text-right">
        {value}
      </Text>
    </View>
  );
}
