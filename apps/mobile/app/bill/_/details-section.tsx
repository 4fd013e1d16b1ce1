import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type DetailsSectionProps = { bill: Schemas["Bill"] };

export function DetailsSection({ bill }: DetailsSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatQuantity(value: number | null, unit: string): string | null {
    return value === null ? null : formatter.formatQuantity(value, unit, 2);
  }

  const values = {
    [t("bills.periods.p1")]: formatQuantity(bill.energy_p1_kwh, "kWh"),
    [t("bills.periods.p2")]: formatQuantity(bill.energy_p2_kwh, "kWh"),
    [t("bills.periods.p3")]: formatQuantity(bill.energy_p3_kwh, "kWh"),
    [t("bills.details.surplus")]:
      bill.surplus_eur === null
        ? null
        : formatter.formatEuros(-bill.surplus_eur, 2),
    [t("bills.details.demandP1")]: formatQuantity(bill.max_demand_p1_kw, "kW"),
    [t("bills.details.demandP2")]: formatQuantity(bill.max_demand_p2_kw, "kW"),
    [t("bills.form.contract_end")]:
      bill.contract_end && formatter.formatDate(bill.contract_end),
    [t("bills.form.penalty_end")]:
      bill.penalty_end && formatter.formatDate(bill.penalty_end),
  };
  if (!Object.values(values).some(Boolean)) return null;
  return (
    <Section title={t("bills.details.title")}>
      {Object.entries(values).map(
        ([label, value]) =>
          value && <DetailRow key={label} label={label} value={value} />,
      )}
    </Section>
  );
}
