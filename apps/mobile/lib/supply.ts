import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

export type MissingData = NonNullable<
  Schemas["ComparisonResult"]["missing_data"]
>;

export const SupplyContext = createContext<Schemas["Supply"] | null>(null);

/** Returns the supply whose tabs are open. */
export function useSupply(): Schemas["Supply"] {
  const supply = use(SupplyContext);
  if (!supply) throw new Error("useSupply requires a SupplyContext provider.");
  return supply;
}

export function useSupplyQuery(
  supplyId: string,
): UseQueryResult<Schemas["Supply"], unknown> {
  return useApi().useQuery("get", "/supplies/{supply_id}", {
    params: { path: { supply_id: supplyId } },
  });
}
