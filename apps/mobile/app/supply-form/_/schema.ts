import type { TFunction } from "i18next";
import { z } from "zod";

import { hasCupsCheckLetters, hasCupsFormat } from "@/lib/cups";
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
} from "@/lib/decimal";

import type { SupplyFormValues } from "./form-values";

/** Validates the fields that `values` makes visible. The server checks the numeric ranges. */
function createVisibleFieldsSchema(
  values: SupplyFormValues,
  t: TFunction,
): z.ZodType {
  const decimal = createDecimalSchema(t);
  const optionalDecimal = createOptionalDecimalSchema(t);
  const isTyped = values.tariffSource === "typed";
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
    power_p1_kw: decimal,
    power_p2_kw: optionalDecimal,
    ...(values.tariffSource === "catalogue" && {
      tariff: z.object({}, t("supply.tariff.required")),
    }),
    ...(isTyped && {
      energy_price_p1: decimal,
      power_price_p1: decimal,
      power_price_p2: decimal,
      energy_discount_percent: optionalDecimal,
      surplus_price: optionalDecimal,
      fixed_monthly_eur: optionalDecimal,
    }),
    ...(isTyped &&
      values.hasPeriodPrices && {
        energy_price_p2: decimal,
        energy_price_p3: decimal,
      }),
  });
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
