import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchField } from "@/components/form/switch-field";
import { Section } from "@/components/ui/section";

import type { SupplyFormValues } from "./form-values";

const FLAGS = [
  "second_home",
  "seasonal",
  "has_solar",
  "has_electric_vehicle",
] as const;

export function HomeSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  return (
    <Section
      title={t("supply.home.title")}
      description={t("supply.home.description")}
    >
      {FLAGS.map(flag => (
        <SwitchField
          key={flag}
          control={control}
          name={flag}
          label={t(`supply.home.${flag}`)}
        />
      ))}
    </Section>
  );
}
