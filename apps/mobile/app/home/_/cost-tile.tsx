import { useTranslation } from "react-i18next";

import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type CostTileProps = { supply: Schemas["SupplySummary"] };

/** The last full month's cost or, for a supply without one, the annual cost. */
export function CostTile({ supply }: CostTileProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (supply.last_month && supply.last_month_eur !== null) {
    const month = formatter.formatDate(supply.last_month, "shortMonthYear");
    return (
      <StatTile
        label={t(
          supply.has_estimates ? "home.estimatedMonthCost" : "home.monthCost",
          { month: month.replace(" ", "\u00a0") },
        )}
        value={formatter.formatEuros(supply.last_month_eur, 2)}
      />
    );
  }
  if (supply.current_annual_eur === null) return null;
  return (
    <StatTile
      label={t("compare.currentCost")}
      value={`${formatter.formatEuros(supply.current_annual_eur)}${t("common.perYearShort")}`}
    />
  );
}
