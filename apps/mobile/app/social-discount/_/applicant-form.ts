import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { createAmountSchema, parseAmount } from "@/lib/decimal";

const INITIAL_VALUES = {
  adult_count: "1",
  minor_count: "0",
  annual_income_eur: "",
  is_main_residence: true,
  has_special_circumstance: false,
  is_large_family: false,
  has_minimum_pension: false,
  has_minimum_living_income: false,
};

export type ApplicantValues = typeof INITIAL_VALUES;

export function useApplicantForm(): UseFormReturn<ApplicantValues> {
  const { t } = useTranslation();
  const count = z.string().regex(/^\d+$/, t("socialDiscount.countRequired"));
  const schema = z.object({
    adult_count: count,
    minor_count: count,
    annual_income_eur: createAmountSchema(t),
    is_main_residence: z.boolean(),
    has_special_circumstance: z.boolean(),
    is_large_family: z.boolean(),
    has_minimum_pension: z.boolean(),
    has_minimum_living_income: z.boolean(),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: INITIAL_VALUES,
  });
}

export function buildApplicantBody(
  values: ApplicantValues,
): Schemas["ApplicantRequest"] {
  return {
    ...values,
    adult_count: Number(values.adult_count),
    minor_count: Number(values.minor_count),
    annual_income_eur: parseAmount(values.annual_income_eur),
  };
}
