import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type BillTotalCardProps = { bill: Schemas["Bill"]; label: string };

export function BillTotalCard({ bill, label }: BillTotalCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card variant="brand" className="gap-1">
      <MainFigure
        label={label}
        value={formatter.formatEuros(bill.total_eur, 2)}
      />
      <Text className="text-brand-foreground">
        {t("bills.usage", {
          energy: formatter.formatQuantity(bill.energy_kwh, "kWh"),
          count: bill.day_count,
        })}
      </Text>
      <Text variant="caption" className="text-brand-muted">
        {t("common.dateRange", {
          start: formatter.formatDate(bill.period_start),
          end: formatter.formatDate(bill.period_end),
        })}
      </Text>
    </Card>
  );
}
