import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchField } from "@/components/form/switch-field";

import { DecimalField } from "./decimal-field";
import type { SupplyFormValues } from "./form-values";

export function SurplusFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  return (
    <>
      <DecimalField
        name="surplus_price"
        label={t("supply.prices.surplus")}
        hint={t("supply.prices.surplusHint")}
      />
      <SwitchField
        control={control}
        name="hasVirtualBattery"
        label={t("supply.prices.hasVirtualBattery")}
        hint={t("supply.prices.virtualBatteryHint")}
      />
    </>
  );
}
