import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { View } from "react-native";

import { Input, type InputProps } from "@/components/ui/input";
import { Text } from "@/components/ui/text";

type TextFieldProps<Values extends FieldValues> = InputProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shows the error while typing once this holds. By default it shows after blur. */
  isComplete?: (text: string) => boolean;
};

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isComplete,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  const showsError =
    fieldState.isTouched || formState.isSubmitted || isComplete?.(value);
  const error = showsError ? fieldState.error?.message : undefined;
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {error && (
        <Text variant="caption" role="alert" className="text-destructive">
          {error}
        </Text>
      )}
      {hint && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
