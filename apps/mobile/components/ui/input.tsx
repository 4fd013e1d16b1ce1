import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/lib/theme/use-colors";

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
};

export function Input({ isInvalid, className, ...props }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors["muted-foreground"]}
      className={mergeClasses(
        "min-h-[52px] rounded-xl border bg-card px-4 font-normal text-[16px] text-foreground",
        isInvalid ? "border-destructive" : "border-input focus:border-primary",
        props.readOnly && "bg-background text-muted-foreground",
        className,
      )}
      {...props}
    />
  );
}
