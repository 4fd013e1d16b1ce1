import type { Schemas } from "@/lib/api/types";
import { normalizeCups } from "@/lib/cups";
import { parseDecimal, parseOptionalDecimal } from "@/lib/decimal";
import type { Formatter } from "@/lib/format";

// Fields carry the API's names, so that its validation errors map onto them.
export const EMPTY_VALUES = {
  alias: "",
  cups: "",
  postcode: "",
  power_p1_kw: "",
  power_p2_kw: "",
  seasonal: false,
  second_home: false,
  has_solar: false,
  has_electric_vehicle: false,
  tariffSource: "catalogue" as "catalogue" | "typed" | "unknown",
  tariff: null as Schemas["Tariff"] | null,
  hasPeriodPrices: false,
  energy_price_p1: "",
  energy_price_p2: "",
  energy_price_p3: "",
  power_price_p1: "",
  power_price_p2: "",
  power_price_unit: "day" as NonNullable<
    Schemas["TypedPrices"]["power_price_unit"]
  >,
  energy_discount_percent: "",
  surplus_price: "",
  fixed_monthly_eur: "",
};

export type SupplyFormValues = typeof EMPTY_VALUES;

export function buildFormValues(
  supply: Schemas["Supply"],
  formatter: Formatter,
): SupplyFormValues {
  const values: SupplyFormValues = {
    ...EMPTY_VALUES,
    alias: supply.alias,
    cups: supply.cups,
    postcode: supply.postcode,
    power_p1_kw: formatter.formatInput(supply.power_p1_kw),
    power_p2_kw: formatter.formatInput(supply.power_p2_kw),
    seasonal: supply.seasonal,
    second_home: supply.second_home,
    has_solar: supply.has_solar,
    has_electric_vehicle: supply.has_electric_vehicle,
  };
  // A catalogue tariff also fills the price fields, as a starting point for corrections.
  const prices = supply.current_prices ?? supply.current_tariff;
  if (!prices) return values;
  return {
    ...values,
    tariffSource: supply.current_prices ? "typed" : "catalogue",
    tariff: supply.current_prices ? null : supply.current_tariff,
    hasPeriodPrices: supply.current_tariff?.type === "tou",
    energy_price_p1: formatter.formatInput(prices.energy_price_p1),
    energy_price_p2: formatter.formatInput(prices.energy_price_p2),
    energy_price_p3: formatter.formatInput(prices.energy_price_p3),
    power_price_p1: formatter.formatInput(prices.power_price_p1),
    power_price_p2: formatter.formatInput(prices.power_price_p2),
    power_price_unit: supply.current_prices?.power_price_unit ?? "day",
    energy_discount_percent: formatter.formatInput(
      prices.energy_discount_percent || null,
    ),
    surplus_price: formatter.formatInput(prices.surplus_price),
    fixed_monthly_eur: formatter.formatInput(prices.fixed_monthly_eur || null),
  };
}

export function buildCreateBody(
  values: SupplyFormValues,
): Schemas["SupplyCreateRequest"] {
  return { ...buildUpdateBody(values), cups: normalizeCups(values.cups) };
}

export function buildUpdateBody(
  values: SupplyFormValues,
): Omit<Schemas["SupplyCreateRequest"], "cups" | "kind"> {
  return {
    alias: values.alias,
    postcode: values.postcode,
    power_p1_kw: parseDecimal(values.power_p1_kw),
    power_p2_kw:
      parseOptionalDecimal(values.power_p2_kw) ??
      parseDecimal(values.power_p1_kw),
    seasonal: values.seasonal,
    second_home: values.second_home,
    has_solar: values.has_solar,
    has_electric_vehicle: values.has_electric_vehicle,
    current_tariff_id:
      values.tariffSource === "catalogue" ? values.tariff?.id : null,
    current_prices:
      values.tariffSource === "typed" ? buildPrices(values) : null,
  };
}

function buildPrices(values: SupplyFormValues): Schemas["TypedPricesRequest"] {
  const priceP1 = parseDecimal(values.energy_price_p1);
  return {
    energy_price_p1: priceP1,
    energy_price_p2: values.hasPeriodPrices
      ? parseDecimal(values.energy_price_p2)
      : priceP1,
    energy_price_p3: values.hasPeriodPrices
      ? parseDecimal(values.energy_price_p3)
      : priceP1,
    power_price_p1: parseDecimal(values.power_price_p1),
    power_price_p2: parseDecimal(values.power_price_p2),
    power_price_unit: values.power_price_unit,
    energy_discount_percent:
      parseOptionalDecimal(values.energy_discount_percent) ?? 0,
    surplus_price: parseOptionalDecimal(values.surplus_price),
    fixed_monthly_eur: parseOptionalDecimal(values.fixed_monthly_eur) ?? 0,
  };
}
