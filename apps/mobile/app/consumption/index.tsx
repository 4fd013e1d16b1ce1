import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  type ChartSelection,
  ViewSelector,
} from "@/components/charts/view-selector";
import { QueryState } from "@/components/query-state";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";
import { usePagingOptions } from "@/lib/use-paging-options";

import { MeterAttentionCard } from "./_/meter-attention-card";
import { NoReport } from "./_/no-report";
import { Report } from "./_/report";

const VIEWS = ["month", "year", "bill"] as const;

type Selection = ChartSelection<(typeof VIEWS)[number]>;

export function ConsumptionScreen() {
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  const [selection, setSelection] = useState<Selection>({ view: "month" });
  const consumptionQuery = useApi().useQuery(
    "get",
    "/consumption",
    { params: { query: { supply_id: supplyId, ...selection } } },
    usePagingOptions(),
  );
  return (
    <ScrollContent isRefreshable>
      <MeterAttentionCard />
      <ViewSelector
        views={VIEWS}
        selection={selection}
        onChange={setSelection}
      />
      <QueryState query={consumptionQuery} isInline>
        {({ report }) =>
          report ? (
            <Report
              report={report}
              onChangePage={date =>
                setSelection({ view: selection.view, date })
              }
              onOpenMonth={date => setSelection({ view: "month", date })}
              onOpenDay={date =>
                navigation.navigate("ConsumptionDay", { supplyId, date })
              }
            />
          ) : consumptionQuery.isPlaceholderData ? (
            <Skeleton />
          ) : (
            <NoReport needsBill={selection.view === "bill"} />
          )
        }
      </QueryState>
    </ScrollContent>
  );
}
