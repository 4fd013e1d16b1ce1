import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchField } from "@/components/form/switch-field";
import { Section } from "@/components/ui/section";

import type { SupplyFormValues } from "./form-values";

const FLAGS = {
  electricity: ["second_home", "seasonal", "has_solar", "has_electric_vehicle"],
  gas: ["second_home", "seasonal"],
} as const;

export function HomeSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const kind = useWatch({ control, name: "kind" });
  return (
    <Section
      title={t("supply.home.title")}
      description={t("supply.home.description")}
    >
      {FLAGS[kind].map(flag => (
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
