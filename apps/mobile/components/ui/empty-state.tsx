import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <Card className="p-5">
      <View className="items-center gap-3 py-2">
        <IconDisc name={icon} />
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {children}
    </Card>
  );
}
