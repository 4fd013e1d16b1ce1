import { useTranslation } from "react-i18next";

import { DecimalField } from "./decimal-field";

export function GasPriceFields() {
  const { t } = useTranslation();
  return (
    <>
      <DecimalField name="energy_price_p1" label={t("supply.prices.energy")} />
      <DecimalField
        name="fixed_daily_eur"
        label={t("supply.gas.fixedDaily")}
        hint={t("supply.gas.fixedDailyHint")}
      />
      <DecimalField
        name="fixed_monthly_eur"
        label={t("supply.gas.fixedMonthly")}
        hint={t("supply.prices.feeHint")}
      />
      <DecimalField
        name="energy_discount_percent"
        label={t("supply.prices.discount")}
        hint={t("supply.prices.discountHint")}
      />
    </>
  );
}
