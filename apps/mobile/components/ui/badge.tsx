import { cva } from "class-variance-authority";
import { View } from "react-native";

import { Text } from "./text";

const surfaceStyles = cva("rounded-full px-2.5 py-0.5", {
  variants: {
    tone: {
      neutral: "bg-secondary",
      success: "bg-success-surface",
      warning: "bg-warning-surface",
    },
  },
});
const labelStyles = cva("", {
  variants: {
    tone: {
      neutral: "text-primary",
      success: "text-success",
      warning: "text-warning",
    },
  },
});

type BadgeProps = { label: string; tone?: "neutral" | "success" | "warning" };

export function Badge({ label, tone = "neutral" }: BadgeProps) {
  return (
    <View className={surfaceStyles({ tone })}>
      <Text variant="label" className={labelStyles({ tone })}>
        {label}
      </Text>
    </View>
  );
}
