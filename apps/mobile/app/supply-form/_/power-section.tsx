import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";

import { DecimalField } from "./decimal-field";

export function PowerSection() {
  const { t } = useTranslation();
  return (
    <Section
      title={t("supply.power.title")}
      description={t("supply.power.description")}
    >
      <DecimalField
        name="power_p1_kw"
        label={t("supply.power.p1")}
        hint={t("supply.power.p1Hint")}
      />
      <DecimalField
        name="power_p2_kw"
        label={t("supply.power.p2")}
        hint={t("supply.power.p2Hint")}
      />
    </Section>
  );
}
