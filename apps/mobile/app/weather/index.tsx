import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PageNavigator } from "@/components/charts/page-navigator";
import {
  type ChartSelection,
  ViewSelector,
} from "@/components/charts/view-selector";
import { QueryState } from "@/components/query-state";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";
import { usePagingOptions } from "@/lib/use-paging-options";

import { SensitivityCard } from "./_/sensitivity-card";
import { WeatherChart } from "./_/weather-chart";

const VIEWS = ["month", "year"] as const;

type Selection = ChartSelection<(typeof VIEWS)[number]>;

export function WeatherScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selection, setSelection] = useState<Selection>({ view: "month" });
  const weatherQuery = useApi().useQuery(
    "get",
    "/supplies/{supply_id}/weather",
    { params: { path: { supply_id: useSupply().id }, query: selection } },
    usePagingOptions(),
  );
  return (
    <ScrollContent isRefreshable>
      <ViewSelector
        views={VIEWS}
        selection={selection}
        onChange={setSelection}
      />
      <QueryState query={weatherQuery} isInline>
        {report => (
          <>
            <SensitivityCard report={report} />
            <Card>
              <PageNavigator
                page={report.page}
                onChange={date => setSelection({ view: selection.view, date })}
              />
              {report.station ? (
                <WeatherChart days={report.days} />
              ) : (
                <Notice message={t("weather.noStation")} />
              )}
            </Card>
            {report.station && (
              <Footnote>
                {t("weather.source", {
                  name: report.station.name,
                  distance: formatter.formatQuantity(
                    report.station.distance_km,
                    "km",
                  ),
                })}
              </Footnote>
            )}
          </>
        )}
      </QueryState>
    </ScrollContent>
  );
}
