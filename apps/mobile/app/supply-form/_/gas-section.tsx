import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";

import { DecimalField } from "./decimal-field";

export function GasSection() {
  const { t } = useTranslation();
  return (
    <Card>
      <DecimalField
        name="annual_gas_kwh"
        label={t("supply.gas.annualKwh")}
        hint={t("supply.gas.annualKwhHint")}
      />
    </Card>
  );
}
