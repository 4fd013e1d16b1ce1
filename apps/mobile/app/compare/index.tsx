import { MissingDataPrompt } from "@/components/offers/missing-data-prompt";
import { QueryState } from "@/components/query-state";
import { ScrollContent } from "@/components/screen/scroll-content";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";

import { Ranking } from "./_/ranking";

export function CompareScreen() {
  const supply = useSupply();
  const comparisonQuery = useApi().useQuery("post", "/comparisons", {
    body: { supply_id: supply.id },
  });
  return (
    <QueryState query={comparisonQuery}>
      {comparison =>
        comparison.missing_data === "consumption" ||
        comparison.missing_data === "annual_gas_kwh" ? (
          <ScrollContent isRefreshable>
            <MissingDataPrompt
              supplyId={supply.id}
              missingData={comparison.missing_data}
            />
          </ScrollContent>
        ) : (
          <Ranking comparison={comparison} />
        )
      }
    </QueryState>
  );
}
