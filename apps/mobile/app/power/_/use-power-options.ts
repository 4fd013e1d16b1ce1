import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";
import { useDebouncedValue } from "@/lib/use-debounced-value";

import type { Powers } from "./powers";

const DEBOUNCE_MS = 400;

/**
 * Reads the result at every position of each slider, with the other one fixed. After the thumb
 * stops, one request prepares the other slider for the new position.
 */
export function usePowerOptions(
  powers: Powers,
  initialPowers: Powers,
): UseQueryResult<Schemas["PowerOptions"], unknown> {
  const { p1, p2 } = useDebouncedValue(powers, DEBOUNCE_MS);
  const isInitial = p1 === initialPowers.p1 && p2 === initialPowers.p2;
  return useApi().useQuery(
    "get",
    "/supplies/{supply_id}/power/options",
    {
      params: {
        path: { supply_id: useSupply().id },
        query: { power_p1_kw: p1, power_p2_kw: p2 },
      },
    },
    {
      placeholderData: keepPreviousData,
      gcTime: isInitial ? Infinity : 0,
    },
  );
}
