import type { Schemas } from "@/lib/api/types";
import type { Formatter } from "@/lib/format";

import { EMPTY_VALUES, type SupplyFormValues } from "./form-values";

const NUMBER_FIELDS = [
  "power_p1_kw",
  "power_p2_kw",
  "energy_price_p1",
  "energy_price_p2",
  "energy_price_p3",
  "power_price_p1",
  "power_price_p2",
  "energy_discount_percent",
  "surplus_price",
  "fixed_daily_eur",
] as const;

export function buildDraftValues(
  draft: Schemas["BillDraftResult"],
  tariffs: Schemas["TariffSummary"][],
  formatter: Formatter,
): SupplyFormValues {
  const tariff =
    tariffs.find(({ id }) => id === draft.regulated_tariff_id) ?? null;
  const priceSource = draft.has_usable_prices ? "typed" : "unknown";
  return {
    ...EMPTY_VALUES,
    ...Object.fromEntries(
      NUMBER_FIELDS.map(name => [name, formatter.formatInput(draft[name])]),
    ),
    kind: draft.kind ?? EMPTY_VALUES.kind,
    cups: draft.cups ?? "",
    postcode: draft.postcode ?? "",
    annual_gas_kwh: draft.annual_gas_kwh?.toFixed() ?? "",
    has_solar: draft.surplus_eur !== null,
    social_discount: draft.social_discount ?? "none",
    tariffSource: tariff ? "catalogue" : priceSource,
    tariff,
    hasPeriodPrices:
      draft.energy_price_p1 !== draft.energy_price_p2 ||
      draft.energy_price_p1 !== draft.energy_price_p3,
  };
}

/** Tells whether the draft leaves nothing to ask but the alias. */
export function describesWholeSupply(
  draft: Schemas["BillDraftResult"],
): boolean {
  const values =
    draft.kind === "gas"
      ? [draft.annual_gas_kwh]
      : [draft.kind, draft.power_p1_kw, draft.power_p2_kw];
  // A bill does not give the household's limit of discounted kWh.
  return (
    !draft.has_social_discount &&
    [draft.cups, draft.postcode, ...values].every(Boolean)
  );
}
