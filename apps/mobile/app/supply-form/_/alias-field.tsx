import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";

import type { SupplyFormValues } from "./form-values";

export function AliasField() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  return (
    <TextField
      control={control}
      name="alias"
      label={t("supply.form.alias")}
      placeholder={t("supply.form.aliasPlaceholder")}
      maxLength={60}
    />
  );
}
