import type { TFunction } from "i18next";
import { z } from "zod";

/** Parses `4,6` or `4.6`. Returns NaN for any other text, including the empty string. */
export function parseDecimal(text: string): number {
  const normalized = text.trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

export function parseOptionalDecimal(text: string): number | null {
  return text.trim() === "" ? null : parseDecimal(text);
}

export function createDecimalSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine(
      text => !Number.isNaN(parseDecimal(text)),
      t("common.numberRequired"),
    );
}

export function createOptionalDecimalSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine(
      text => !Number.isNaN(parseOptionalDecimal(text)),
      t("common.numberRequired"),
    );
}

/** Parses an amount with at most two decimals, so `12.600` and `12,600` both mean 12600. */
export function parseAmount(text: string): number {
  return parseDecimal(text.replace(/[.,\s](?=\d{3}(\D|$))/g, ""));
}

export function createAmountSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine(
      text => !Number.isNaN(parseAmount(text)),
      t("common.amountRequired"),
    );
}

export function parseOptionalAmount(text: string): number | null {
  return text.trim() === "" ? null : parseAmount(text);
}

export function createOptionalAmountSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine(
      text => !Number.isNaN(parseOptionalAmount(text)),
      t("common.amountRequired"),
    );
}
