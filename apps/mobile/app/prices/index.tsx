import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { usePriceDaysQuery } from "@/lib/market-prices";

import { DayPrices } from "./_/day-prices";

const DAY_KEYS = ["today", "tomorrow"] as const;

export function PricesScreen() {
  const { t } = useTranslation();
  const [dayKey, setDayKey] = useState<(typeof DAY_KEYS)[number]>("today");
  const daysQuery = usePriceDaysQuery();
  return (
    <Screen title={t("prices.title")}>
      <ScrollContent isRefreshable>
        <SegmentedControl
          label={t("prices.day")}
          options={DAY_KEYS.map(value => ({
            value,
            label: t(`prices.days.${value}`),
          }))}
          value={dayKey}
          onChange={setDayKey}
        />
        <QueryState isInline query={daysQuery}>
          {({ [dayKey]: day }) =>
            day ? (
              <DayPrices day={day} />
            ) : (
              <EmptyState
                icon="time-outline"
                title={t("prices.unpublished.title")}
                message={t(`prices.unpublished.${dayKey}`)}
              />
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
