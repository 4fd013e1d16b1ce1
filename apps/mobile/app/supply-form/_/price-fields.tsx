import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { SwitchField } from "@/components/form/switch-field";

import { DecimalField } from "./decimal-field";
import type { SupplyFormValues } from "./form-values";
import { SurplusFields } from "./surplus-fields";

export function PriceFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const hasPeriodPrices = useWatch({ control, name: "hasPeriodPrices" });
  return (
    <>
      <SwitchField
        control={control}
        name="hasPeriodPrices"
        label={t("supply.prices.hasPeriods")}
      />
      <DecimalField
        name="energy_price_p1"
        label={t(
          hasPeriodPrices ? "supply.prices.energyP1" : "supply.prices.energy",
        )}
      />
      {hasPeriodPrices && (
        <>
          <DecimalField
            name="energy_price_p2"
            label={t("supply.prices.energyP2")}
          />
          <DecimalField
            name="energy_price_p3"
            label={t("supply.prices.energyP3")}
          />
        </>
      )}
      <ChoiceField
        control={control}
        name="power_price_unit"
        label={t("supply.prices.powerUnit")}
        options={t("supply.prices.units", { returnObjects: true })}
      />
      <DecimalField name="power_price_p1" label={t("supply.prices.powerP1")} />
      <DecimalField name="power_price_p2" label={t("supply.prices.powerP2")} />
      <DecimalField
        name="energy_discount_percent"
        label={t("supply.prices.discount")}
        hint={t("supply.prices.discountHint")}
      />
      <DecimalField
        name="fixed_monthly_eur"
        label={t("supply.prices.fee")}
        hint={t("supply.prices.feeHint")}
      />
      <SurplusFields />
    </>
  );
}
