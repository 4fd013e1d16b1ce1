import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { SwitchRow } from "@/components/ui/switch-row";

type SwitchFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  hint?: string;
};

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
