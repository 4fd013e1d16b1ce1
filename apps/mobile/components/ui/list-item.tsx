import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type ListItemProps = {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ListItem({
  title,
  description,
  leading,
  trailing,
}: ListItemProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
