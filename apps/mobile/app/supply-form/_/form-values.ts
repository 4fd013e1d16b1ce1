import type { Schemas } from "@/lib/api/types";
import type { Formatter } from "@/lib/format";
import type { MissingData } from "@/lib/supply";

// Fields carry the API's names, so that its validation errors map onto them.
export const EMPTY_VALUES = {
  kind: "electricity" as Schemas["Supply"]["kind"],
  alias: "",
  cups: "",
  postcode: "",
  power_p1_kw: "",
  power_p2_kw: "",
  annual_gas_kwh: "",
  social_discount: "none" as
    | Exclude<Schemas["Supply"]["social_discount"], "">
    | "none",
  social_discount_limit_kwh:
    "1587" as `${Schemas["Supply"]["social_discount_limit_kwh"]}`,
  seasonal: false,
  second_home: false,
  has_solar: false,
  has_electric_vehicle: false,
  tariffSource: "catalogue" as "catalogue" | "typed" | "unknown",
  tariff: null as Schemas["TariffSummary"] | null,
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
  fixed_daily_eur: "",
  hasVirtualBattery: false,
};

export type SupplyFormValues = typeof EMPTY_VALUES;

export function buildFormValues(
  supply: Schemas["Supply"],
  formatter: Formatter,
): SupplyFormValues {
  const values: SupplyFormValues = {
    ...EMPTY_VALUES,
    kind: supply.kind,
    alias: supply.alias,
    cups: supply.cups,
    postcode: supply.postcode,
    power_p1_kw: formatter.formatInput(supply.power_p1_kw),
    power_p2_kw: formatter.formatInput(supply.power_p2_kw),
    annual_gas_kwh: formatter.formatInput(supply.annual_gas_kwh),
    social_discount: supply.social_discount || "none",
    social_discount_limit_kwh: `${supply.social_discount_limit_kwh}`,
    seasonal: supply.seasonal,
    second_home: supply.second_home,
    has_solar: supply.has_solar,
    has_electric_vehicle: supply.has_electric_vehicle,
  };
  const tariff = supply.current_tariff;
  if (!tariff) return { ...values, tariffSource: "unknown" };
  // A catalogue tariff prefills the price fields only if they can describe its type.
  const hasPlainPrices =
    supply.current_prices !== null || ["fixed", "tou"].includes(tariff.type);
  if (!hasPlainPrices) return { ...values, tariff };
  const prices = supply.current_prices ?? tariff;
  return {
    ...values,
    tariffSource: supply.current_prices ? "typed" : "catalogue",
    tariff: supply.current_prices ? null : tariff,
    hasPeriodPrices: tariff.type === "tou",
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
    fixed_daily_eur: formatter.formatInput(prices.fixed_daily_eur || null),
    hasVirtualBattery: Boolean(prices.virtual_battery_percent),
  };
}

/** Selects the source of the tariff under which the user can enter `missingData`. */
export function selectTariffSource(
  values: SupplyFormValues,
  missingData: MissingData | undefined,
): SupplyFormValues {
  switch (missingData) {
    case "current_tariff":
      return { ...values, tariffSource: "catalogue" };
    case "current_surplus_price":
    case "market_prices":
      return { ...values, tariffSource: "typed" };
    default:
      return values;
  }
}
