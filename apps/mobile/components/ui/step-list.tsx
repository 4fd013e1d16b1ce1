import { View } from "react-native";

import { Text } from "./text";

type StepListProps = { steps: string[] };

export function StepList({ steps }: StepListProps) {
  return steps.map((step, index) => (
    <View key={step} className="flex-row items-start gap-3">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-secondary">
        <Text variant="label" className="text-primary">
          {index + 1}
        </Text>
      </View>
      <Text className="flex-1">{step}</Text>
    </View>
  ));
}
