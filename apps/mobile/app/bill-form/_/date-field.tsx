import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextField } from "@/components/form/text-field";
import { insertDateSlashes } from "@/lib/date-input";

import type { BillFormValues } from "./form-values";

type DateFieldProps = {
  control: Control<BillFormValues>;
  name: "period_start" | "period_end" | "contract_end" | "penalty_end";
};

export function DateField({ control, name }: DateFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <View className="min-w-36 flex-1">
      <TextField
        control={control}
        name={name}
        label={t(`bills.form.${name}`)}
        placeholder={t("bills.form.datePlaceholder")}
        inputMode="numeric"
        maxLength={10}
        onChangeText={text => field.onChange(insertDateSlashes(text))}
      />
    </View>
  );
}
