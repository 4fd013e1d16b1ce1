import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

import { CatalogueField } from "./catalogue-field";
import type { SupplyFormValues } from "./form-values";
import { GasPriceFields } from "./gas-price-fields";
import { PriceFields } from "./price-fields";
import { SocialDiscountFields } from "./social-discount-fields";

export function TariffSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const [kind, source, tariff] = useWatch({
    control,
    name: ["kind", "tariffSource", "tariff"],
  });
  const isPvpc =
    source === "catalogue" &&
    kind === "electricity" &&
    tariff?.type === "regulated";
  return (
    <Card>
      <ChoiceField
        control={control}
        name="tariffSource"
        label={t("supply.tariff.title")}
        options={t("supply.tariff.sources", { returnObjects: true })}
      />
      <Text variant="caption">
        {t(`supply.tariff.hints.${isPvpc ? "pvpc" : source}`)}
      </Text>
      {source === "catalogue" && <CatalogueField />}
      {isPvpc && <SocialDiscountFields />}
      {source === "typed" &&
        (kind === "gas" ? <GasPriceFields /> : <PriceFields />)}
    </Card>
  );
}
