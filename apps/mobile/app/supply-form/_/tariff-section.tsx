import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

import { CatalogueField } from "./catalogue-field";
import type { SupplyFormValues } from "./form-values";
import { PriceFields } from "./price-fields";

export function TariffSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const source = useWatch({ control, name: "tariffSource" });
  return (
    <Card>
      <ChoiceField
        control={control}
        name="tariffSource"
        label={t("supply.tariff.title")}
        options={t("supply.tariff.sources", { returnObjects: true })}
      />
      <Text variant="caption">{t(`supply.tariff.hints.${source}`)}</Text>
      {source === "catalogue" && <CatalogueField />}
      {source === "typed" && <PriceFields />}
    </Card>
  );
}
