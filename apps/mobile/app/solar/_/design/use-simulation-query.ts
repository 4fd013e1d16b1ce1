import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import type { Schemas } from "@/lib/api/types";
import { showFieldErrors } from "@/lib/forms";
import { useApi } from "@/lib/runtime";
import { useDebouncedValue } from "@/lib/use-debounced-value";

import { buildInstallation, type DesignValues } from "./design-form";

const DEBOUNCE_DELAY_MS = 300;

/** Simulates the form's values as they change. Only the initial result is kept for offline use. */
export function useSimulationQuery(
  supplyId: string,
  form: UseFormReturn<DesignValues>,
): UseQueryResult<Schemas["SolarSimulation"], unknown> {
  const installation = useWatch({
    control: form.control,
    compute: buildInstallation,
  });
  const [initialInstallation] = useState(installation);
  const body = useDebouncedValue(installation, DEBOUNCE_DELAY_MS);
  const query = useApi().useQuery(
    "post",
    "/supplies/{supply_id}/solar-simulations",
    { params: { path: { supply_id: supplyId } }, body },
    {
      enabled: !Number.isNaN(body.cost_eur),
      placeholderData: keepPreviousData,
      gcTime: body === initialInstallation ? Infinity : 0,
    },
  );
  useEffect(() => showFieldErrors(form, query.error), [form, query.error]);
  return query;
}
