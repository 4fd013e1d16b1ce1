import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { PageNavigator } from "@/components/charts/page-navigator";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { addDays, getLocalIsoDate } from "@/lib/dates";
import { useApi } from "@/lib/runtime";

import { DayHours } from "./_/day-hours";

export function ConsumptionDayScreen({
  navigation,
  route,
}: ScreenProps<"ConsumptionDay">) {
  const { t } = useTranslation();
  const { supplyId, date } = route.params;
  const dayQuery = useApi().useQuery("get", "/consumption/hours", {
    params: { query: { supply_id: supplyId, date } },
  });
  return (
    <Screen title={t("consumption.day.title")}>
      <ScrollContent isRefreshable>
        <Card>
          <PageNavigator
            page={{
              first_day: date,
              last_day: date,
              previous_date: addDays(date, -1),
              next_date: date < getLocalIsoDate(0) ? addDays(date, 1) : null,
            }}
            onChange={isoDate => navigation.setParams({ date: isoDate })}
          />
        </Card>
        <QueryState query={dayQuery} isInline>
          {day =>
            day.total.hour_count > 0 ? (
              <DayHours key={date} day={day} />
            ) : (
              <Notice message={t("consumption.day.noReadings")} />
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
