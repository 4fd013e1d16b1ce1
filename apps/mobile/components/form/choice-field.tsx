import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { View } from "react-native";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

type ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = {
  control: Control<Values>;
  name: Name;
  label: string;
  /** The label of each value, in display order. */
  options: Record<FieldPathValue<Values, Name>, string>;
};

export function ChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ control, name, label, options }: ChoiceFieldProps<Values, Name>) {
  const { field } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <SegmentedControl<string>
        label={label}
        options={Object.entries<string>(options).map(
          ([value, optionLabel]) => ({ value, label: optionLabel }),
        )}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
