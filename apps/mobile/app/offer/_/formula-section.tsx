import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AmountRow } from "@/components/ui/amount-row";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type FormulaSectionProps = { breakdown: Schemas["OfferBreakdown"] };

export function FormulaSection({ breakdown }: FormulaSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const coveredDays = breakdown.covered_days;
  const days = formatter.formatQuantity(coveredDays, t("offer.days"), 2);
  const isScaled = breakdown.window_eur !== breakdown.offer.annual_eur;

  function describeLine(line: Schemas["LineTotal"]): string | undefined {
    const unitPrice = formatter.formatUnitPrice(line.unit_price);
    switch (line.unit) {
      case "kwh":
        return `${formatter.formatQuantity(line.quantity, "kWh", 1)} × ${unitPrice}`;
      case "kw_day":
        return `${formatter.formatQuantity(line.quantity / coveredDays, "kW", 3)} × ${days} × ${unitPrice}`;
      case "day":
        return `${days} × ${unitPrice}`;
      case "eur":
        return `${formatter.formatEuros(line.quantity, 2)} × ${formatter.formatPercent(line.unit_price * 100)}`;
      case null:
        return undefined;
    }
  }

  return (
    <Section
      title={t("offer.formula")}
      description={
        breakdown.months.length > 0 ? t("offer.formulaHint") : undefined
      }
    >
      {breakdown.lines.map(line => (
        <AmountRow
          key={`${line.code}-${line.unit_price}`}
          label={t(`offer.lines.${line.code}`)}
          detail={describeLine(line)}
          amountEur={line.amount_eur}
        />
      ))}
      <View className="h-px bg-secondary" />
      <AmountRow
        isTotal
        label={isScaled ? t("offer.windowTotal", { days }) : t("offer.total")}
        amountEur={breakdown.window_eur}
      />
      {isScaled && (
        <AmountRow
          isTotal
          label={t("offer.annualTotal")}
          detail={`× 365 ÷ ${days}`}
          amountEur={breakdown.offer.annual_eur}
        />
      )}
    </Section>
  );
}
