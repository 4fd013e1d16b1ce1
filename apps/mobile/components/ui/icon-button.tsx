import { Pressable } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-full bg-card active:opacity-70",
        disabled && "opacity-40",
      )}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
