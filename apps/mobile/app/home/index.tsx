import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { useApi } from "@/lib/runtime";

import { SupplyList } from "./_/supply-list";
import { Welcome } from "./_/welcome";

export function HomeScreen() {
  const summaryQuery = useApi().useQuery("get", "/summary");
  return (
    <Screen isMainTab title="Tarifaro">
      <ScrollContent isRefreshable>
        <QueryState isInline query={summaryQuery}>
          {summary =>
            summary.supplies.length === 0 ? (
              <Welcome />
            ) : (
              <SupplyList summary={summary} />
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
