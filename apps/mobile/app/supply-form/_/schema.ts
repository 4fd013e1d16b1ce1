import type { TFunction } from "i18next";
import { z } from "zod";

import { hasCupsCheckLetters, hasCupsFormat } from "@/lib/cups";
import {
  createAmountSchema,
  createDecimalSchema,
  createOptionalDecimalSchema,
} from "@/lib/decimal";

import type { SupplyFormValues } from "./form-values";

/** Validates the fields that `values` makes visible. The server checks the numeric ranges. */
function createVisibleFieldsSchema(
  values: SupplyFormValues,
  t: TFunction,
): z.ZodType {
  return z.object({
    alias: z.string().trim().min(1, t("errors.required")),
    cups: z
      .string()
      .refine(hasCupsFormat, t("supply.form.cupsFormat"))
      .refine(hasCupsCheckLetters, t("errors.cups_invalid")),
    postcode: z
      .string()
      .regex(
        /^(0[1-9]|[1-4]\d|5[0-2])\d{3}$/,
        t("supply.form.postcodeInvalid"),
      ),
    ...(values.kind === "gas"
      ? { annual_gas_kwh: createAmountSchema(t).or(z.literal("")) }
      : {
          power_p1_kw: createDecimalSchema(t),
          power_p2_kw: createOptionalDecimalSchema(t),
        }),
    ...(values.tariffSource === "catalogue" && {
      tariff: z.object({}, t("supply.tariff.required")),
    }),
    ...(values.tariffSource === "typed" && createPricesShape(values, t)),
  });
}

function createPricesShape(
  values: SupplyFormValues,
  t: TFunction,
): z.ZodRawShape {
  const decimal = createDecimalSchema(t);
  const optionalDecimal = createOptionalDecimalSchema(t);
  const shape = {
    energy_price_p1: decimal,
    energy_discount_percent: optionalDecimal,
    fixed_monthly_eur: optionalDecimal,
  };
  if (values.kind === "gas") {
    return {
      ...shape,
      fixed_daily_eur:
        values.fixed_monthly_eur === "" ? decimal : optionalDecimal,
    };
  }
  return {
    ...shape,
    ...(values.hasPeriodPrices && {
      energy_price_p2: decimal,
      energy_price_p3: decimal,
    }),
    power_price_p1: decimal,
    power_price_p2: decimal,
    surplus_price: optionalDecimal,
  };
}

export function createSupplySchema(
  t: TFunction,
): z.ZodType<SupplyFormValues, SupplyFormValues> {
  return z.custom<SupplyFormValues>().superRefine((values, context) => {
    const result = createVisibleFieldsSchema(values, t).safeParse(values);
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue({ code: "custom", path, message });
    }
  });
}
