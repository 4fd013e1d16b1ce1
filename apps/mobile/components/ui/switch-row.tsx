import * as SwitchPrimitive from "@rn-primitives/switch";
import { View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Text } from "./text";

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={value}
      onCheckedChange={onChange}
      disabled={disabled}
      className={mergeClasses(
        "min-h-11 flex-row items-center gap-3 active:opacity-70",
        disabled && "opacity-50",
      )}
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View
        className={mergeClasses(
          "w-[52px] rounded-full p-[3px]",
          value ? "items-end bg-primary" : "items-start bg-input",
        )}
      >
        <SwitchPrimitive.Thumb className="h-6 w-6 rounded-full bg-card" />
      </View>
    </SwitchPrimitive.Root>
  );
}
