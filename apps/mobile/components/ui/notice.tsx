import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  neutral: {
    surface: "bg-secondary",
    text: "text-primary",
    color: "primary",
    icon: "information-circle-outline",
  },
  warning: {
    surface: "bg-warning-surface",
    text: "text-warning",
    color: "warning",
    icon: "alert-circle-outline",
  },
  error: {
    surface: "bg-destructive-surface",
    text: "text-destructive",
    color: "destructive",
    icon: "warning-outline",
  },
} as const;

type NoticeProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
};

export function Notice({ message, tone = "neutral", icon }: NoticeProps) {
  const style = TONES[tone];
  return (
    <View
      accessible
      role={tone === "error" ? "alert" : undefined}
      className={`flex-row items-center gap-3 rounded-xl p-3 ${style.surface}`}
    >
      <Icon name={icon ?? style.icon} color={style.color} />
      <Text className={`flex-1 text-sm ${style.text}`}>{message}</Text>
    </View>
  );
}
