import type { UseQueryResult } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { getLocalIsoDate } from "@/lib/dates";
import { useApi } from "@/lib/runtime";

type PriceDays = Record<"today" | "tomorrow", Schemas["PriceDay"] | undefined>;

/** Returns the prices for the user's first electricity supply, or else for the mainland. */
export function usePriceDaysQuery(): UseQueryResult<PriceDays, unknown> {
  const api = useApi();
  const supplies = api.useQuery("get", "/summary").data?.supplies;
  const province = supplies
    ?.find(supply => supply.kind === "electricity")
    ?.postcode.slice(0, 2);
  return api.useQuery(
    "get",
    "/market-prices",
    { params: { query: { province } } },
    {
      // Saved prices can be from an earlier day.
      select: days => ({
        today: days.find(day => day.date === getLocalIsoDate(0)),
        tomorrow: days.find(day => day.date === getLocalIsoDate(1)),
      }),
    },
  );
}
