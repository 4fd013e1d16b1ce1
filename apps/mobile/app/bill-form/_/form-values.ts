import type { TFunction } from "i18next";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { formatDateInput, parseDateInput } from "@/lib/date-input";
import { parseAmount } from "@/lib/decimal";
import type { Formatter } from "@/lib/format";

type BillFieldName = keyof Schemas["PatchedBillUpdateRequest"];
export type BillFormValues = Record<BillFieldName, string>;
export type BillBody = Pick<Schemas["BillCreateRequest"], BillFieldName>;
export type BillSource = Schemas["Bill"] | Schemas["BillDraftResult"];

/** A cancelling or rectifying bill can have negative amounts. */
function parseSignedAmount(text: string): number {
  return text.startsWith("-") ? -parseAmount(text.slice(1)) : parseAmount(text);
}

function parseOptionalSignedAmount(text: string): number | null {
  return text === "" ? null : parseSignedAmount(text);
}

export function createBillSchema(
  t: TFunction,
): z.ZodType<BillFormValues, BillFormValues> {
  const date = z
    .string()
    .refine(
      text => parseDateInput(text) !== null,
      t("bills.form.dateRequired"),
    );
  const amount = z
    .string()
    .refine(
      text => !Number.isNaN(parseSignedAmount(text)),
      t("bills.form.amountRequired"),
    );
  const empty = z.literal("");
  return z.object({
    period_start: date,
    period_end: date,
    total_eur: amount,
    energy_kwh: amount,
    energy_p1_kwh: amount.or(empty),
    energy_p2_kwh: amount.or(empty),
    energy_p3_kwh: amount.or(empty),
    contract_end: date.or(empty),
    penalty_end: date.or(empty),
  });
}

export function buildFormValues(
  source: BillSource | undefined,
  formatter: Formatter,
): BillFormValues {
  // parseAmount would read three decimals as thousands.
  function formatAmount(
    value: number | null | undefined,
    minDecimals = 0,
  ): string {
    return formatter.formatInput(
      value && Number(value.toFixed(2)),
      minDecimals,
    );
  }

  return {
    period_start: formatDateInput(source?.period_start),
    period_end: formatDateInput(source?.period_end),
    total_eur: formatAmount(source?.total_eur, 2),
    energy_kwh: formatAmount(source?.energy_kwh),
    energy_p1_kwh: formatAmount(source?.energy_p1_kwh),
    energy_p2_kwh: formatAmount(source?.energy_p2_kwh),
    energy_p3_kwh: formatAmount(source?.energy_p3_kwh),
    contract_end: formatDateInput(source?.contract_end),
    penalty_end: formatDateInput(source?.penalty_end),
  };
}

export function buildBillBody(values: BillFormValues): BillBody {
  return {
    period_start: parseDateInput(values.period_start) ?? "",
    period_end: parseDateInput(values.period_end) ?? "",
    total_eur: parseSignedAmount(values.total_eur),
    energy_kwh: parseSignedAmount(values.energy_kwh),
    energy_p1_kwh: parseOptionalSignedAmount(values.energy_p1_kwh),
    energy_p2_kwh: parseOptionalSignedAmount(values.energy_p2_kwh),
    energy_p3_kwh: parseOptionalSignedAmount(values.energy_p3_kwh),
    contract_end: parseDateInput(values.contract_end),
    penalty_end: parseDateInput(values.penalty_end),
  };
}
