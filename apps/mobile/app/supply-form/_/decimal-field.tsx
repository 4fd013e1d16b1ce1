import { type FieldPathByValue, useFormContext } from "react-hook-form";

import { TextField } from "@/components/form/text-field";

import type { SupplyFormValues } from "./form-values";

type DecimalFieldProps = {
  name: FieldPathByValue<SupplyFormValues, string>;
  label: string;
  hint?: string;
};

export function DecimalField(props: DecimalFieldProps) {
  const { control } = useFormContext<SupplyFormValues>();
  return <TextField control={control} inputMode="decimal" {...props} />;
}
