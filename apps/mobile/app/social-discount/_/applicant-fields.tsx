import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { Section } from "@/components/ui/section";

import type { ApplicantValues } from "./applicant-form";

const CIRCUMSTANCES = [
  "is_main_residence",
  "is_large_family",
  "has_minimum_pension",
  "has_minimum_living_income",
  "has_special_circumstance",
] as const;

type ApplicantFieldsProps = { control: Control<ApplicantValues> };

export function ApplicantFields({ control }: ApplicantFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section
        title={t("socialDiscount.household")}
        description={t("socialDiscount.introduction")}
      >
        <TextField
          control={control}
          name="adult_count"
          label={t("socialDiscount.adults")}
          inputMode="numeric"
          maxLength={2}
        />
        <TextField
          control={control}
          name="minor_count"
          label={t("socialDiscount.minors")}
          hint={t("socialDiscount.minorsHint")}
          inputMode="numeric"
          maxLength={2}
        />
        <TextField
          control={control}
          name="annual_income_eur"
          label={t("socialDiscount.income")}
          hint={t("socialDiscount.incomeHint")}
          inputMode="decimal"
        />
      </Section>
      <Section title={t("socialDiscount.situation")}>
        {CIRCUMSTANCES.map(name => (
          <SwitchField
            key={name}
            control={control}
            name={name}
            label={t(`socialDiscount.circumstances.${name}.label`)}
            hint={t(`socialDiscount.circumstances.${name}.hint`)}
          />
        ))}
      </Section>
    </>
  );
}
