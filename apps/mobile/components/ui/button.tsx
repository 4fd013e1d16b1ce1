import { cva } from "class-variance-authority";
import { ActivityIndicator, Pressable } from "react-native";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";
import { useIsOnline } from "@/lib/use-is-online";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const buttonStyles = cva(
  "min-h-[52px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        accent: "bg-accent",
        outline: "border border-input",
        ghost: "",
        destructive: "bg-destructive-surface",
      },
      isDisabled: { true: "opacity-50" },
    },
  },
);

const CONTENT_COLORS = {
  primary: "primary-foreground",
  accent: "accent-foreground",
  outline: "primary",
  ghost: "primary",
  destructive: "destructive",
} satisfies Record<string, ColorToken>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while offline. */
  needsServer?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isLoading = false,
  needsServer = false,
}: ButtonProps) {
  const isOnline = useIsOnline();
  const color = useColors()[CONTENT_COLORS[variant]];
  const isDisabled = disabled || (needsServer && !isOnline);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={buttonStyles({ variant, isDisabled })}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && (
        <Icon name={icon} color={CONTENT_COLORS[variant]} size={20} />
      )}
      <Text variant="strong" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
