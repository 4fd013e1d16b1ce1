import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type Draft = Schemas["BillDraftResult"];

/** Puts into words what a draft says about each part of its supply. */
export function useDraftDescriptions(
  draft: Draft,
): Record<Draft["supply_updates"][number], string> {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatValues(values: (number | null)[], unit: string): string {
    const numbers = values.filter(value => value !== null);
    const shown = new Set(numbers).size === 1 ? numbers.slice(0, 1) : numbers;
    const texts = shown.map(value => formatter.formatNumber(value, 6));
    return texts.length > 0 ? `${texts.join(" / ")}\u00a0${unit}` : "";
  }

  function labelValues(name: "energy" | "power", values: string): string {
    return values && t(`billImport.values.prices.${name}`, { values });
  }

  const prices = [
    labelValues(
      "energy",
      formatValues(
        [draft.energy_price_p1, draft.energy_price_p2, draft.energy_price_p3],
        "€/kWh",
      ),
    ),
    labelValues(
      "power",
      formatValues(
        [draft.power_price_p1, draft.power_price_p2],
        t("billImport.values.powerUnit"),
      ),
    ),
    formatValues([draft.fixed_daily_eur], t("billImport.values.dailyUnit")),
    formatValues(
      [draft.energy_discount_percent],
      t("billImport.values.discountUnit"),
    ),
  ];
  return {
    power: formatValues([draft.power_p1_kw, draft.power_p2_kw], "kW"),
    tariff: draft.is_regulated
      ? t("compare.types.regulated")
      : prices.filter(Boolean).join("\n"),
    social_discount: draft.social_discount
      ? t(`supply.socialDiscount.categories.${draft.social_discount}`)
      : t("billImport.values.noSocialDiscount"),
    annual_gas_kwh: formatValues([draft.annual_gas_kwh], "kWh"),
  };
}
