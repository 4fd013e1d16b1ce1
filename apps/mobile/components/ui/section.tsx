import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

type SectionProps = {
  title: string;
  description?: string;
  children?: ReactNode;
};

export function Section({ title, description, children }: SectionProps) {
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {children}
    </Card>
  );
}
