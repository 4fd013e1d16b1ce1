import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { ScrollContent } from "@/components/screen/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";
import { usePagingOptions } from "@/lib/use-paging-options";

import { MeterAttentionCard } from "./_/meter-attention-card";
import { NoReport } from "./_/no-report";
import { Report } from "./_/report";

const VIEWS = ["month", "year", "bill"] as const;

type Selection = { view: (typeof VIEWS)[number]; date?: string };

export function ConsumptionScreen() {
  const { t } = useTranslation();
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
      <SegmentedControl
        label={t("consumption.view")}
        options={VIEWS.map(view => ({
          value: view,
          label: t(`consumption.views.${view}`),
        }))}
        value={selection.view}
        onChange={view => setSelection({ view })}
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
