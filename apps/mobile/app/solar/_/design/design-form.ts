import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { createOptionalAmountSchema, parseOptionalAmount } from "@/lib/decimal";
import { useFormatter } from "@/lib/format";

export type Installation = Schemas["SolarInstallationRequest"];
export type DesignValues = Omit<Installation, "cost_eur"> & {
  cost_eur: string;
};

export function useDesignForm({
  kwp,
  tilt,
  azimuth,
  battery_kwh,
  cost_eur,
}: Installation): UseFormReturn<DesignValues> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schema = z.object({
    kwp: z.number(),
    tilt: z.number(),
    azimuth: z.number(),
    battery_kwh: z.number(),
    cost_eur: createOptionalAmountSchema(t),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      kwp,
      tilt,
      azimuth,
      battery_kwh,
      cost_eur: formatter.formatInput(cost_eur),
    },
    mode: "onChange",
  });
}

/** `cost_eur` is NaN while its text is invalid. */
export function buildInstallation(values: DesignValues): Installation {
  return { ...values, cost_eur: parseOptionalAmount(values.cost_eur) };
}
