import type { Schemas } from "@/lib/api/types";
import { normalizeCups } from "@/lib/cups";
import { parseAmount, parseDecimal, parseOptionalDecimal } from "@/lib/decimal";

import type { SupplyFormValues } from "./form-values";

export function buildCreateBody(
  values: SupplyFormValues,
): Schemas["SupplyCreateRequest"] {
  return {
    ...buildUpdateBody(values),
    kind: values.kind,
    cups: normalizeCups(values.cups),
  };
}

export function buildUpdateBody(
  values: SupplyFormValues,
): Omit<Schemas["SupplyCreateRequest"], "cups" | "kind"> {
  return {
    alias: values.alias,
    postcode: values.postcode,
    ...(values.kind === "gas"
      ? buildGasFields(values)
      : buildElectricityFields(values)),
    seasonal: values.seasonal,
    second_home: values.second_home,
    current_tariff_id:
      values.tariffSource === "catalogue" ? values.tariff?.id : null,
    current_prices:
      values.tariffSource === "typed" ? buildPrices(values) : null,
  };
}

function buildGasFields(
  values: SupplyFormValues,
): Schemas["PatchedSupplyUpdateRequest"] {
  return {
    annual_gas_kwh:
      values.annual_gas_kwh === ""
        ? null
        : Math.round(parseAmount(values.annual_gas_kwh)),
  };
}

function buildElectricityFields(
  values: SupplyFormValues,
): Schemas["PatchedSupplyUpdateRequest"] {
  return {
    power_p1_kw: parseDecimal(values.power_p1_kw),
    power_p2_kw:
      parseOptionalDecimal(values.power_p2_kw) ??
      parseDecimal(values.power_p1_kw),
    has_solar: values.has_solar,
    has_electric_vehicle: values.has_electric_vehicle,
    social_discount:
      values.social_discount === "none" || values.tariffSource !== "catalogue"
        ? ""
        : values.social_discount,
    social_discount_limit_kwh: Number(
      values.social_discount_limit_kwh,
    ) as Schemas["Supply"]["social_discount_limit_kwh"],
  };
}

function buildPrices(values: SupplyFormValues): Schemas["TypedPricesRequest"] {
  const priceP1 = parseDecimal(values.energy_price_p1);
  const singlePrice = {
    energy_price_p1: priceP1,
    energy_price_p2: priceP1,
    energy_price_p3: priceP1,
    energy_discount_percent:
      parseOptionalDecimal(values.energy_discount_percent) ?? 0,
    fixed_monthly_eur: parseOptionalDecimal(values.fixed_monthly_eur) ?? 0,
  };
  if (values.kind === "gas") {
    return {
      ...singlePrice,
      fixed_daily_eur: parseOptionalDecimal(values.fixed_daily_eur) ?? 0,
    };
  }
  return {
    ...singlePrice,
    ...(values.hasPeriodPrices && {
      energy_price_p2: parseDecimal(values.energy_price_p2),
      energy_price_p3: parseDecimal(values.energy_price_p3),
    }),
    power_price_p1: parseDecimal(values.power_price_p1),
    power_price_p2: parseDecimal(values.power_price_p2),
    power_price_unit: values.power_price_unit,
    surplus_price: parseOptionalDecimal(values.surplus_price),
    virtual_battery_percent: values.hasVirtualBattery ? 100 : 0,
  };
}
