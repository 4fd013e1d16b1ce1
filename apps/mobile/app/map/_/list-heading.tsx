import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DataTime } from "@/components/stations/data-time";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";

import type { FilterProps } from "./filter-chips";
import type { AreaState } from "./use-area";

type ListHeadingProps = FilterProps & { areaState: AreaState };

export function ListHeading({
  areaState: { query, result, isFallback },
  filter,
  onFilterChange,
}: ListHeadingProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!result?.area.published_at) return null;
  const count = result.area.station_count;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="value" role="heading" aria-live="polite">
          {isFallback
            ? t("map.lastResults")
            : t(`map.${filter.kind}.count`, {
                count,
                number: formatter.formatNumber(count),
              })}
        </Text>
        <SegmentedControl
          label={t("map.order.label")}
          options={[
            { value: "best", label: t(`map.${filter.kind}.bestOrder`) },
            { value: "distance", label: t("map.order.distance") },
          ]}
          value={filter.order}
          onChange={order => onFilterChange({ ...filter, order })}
        />
      </View>
      <DataTime
        kind={filter.kind}
        publishedAt={result.area.published_at}
        fetchedAt={result.fetchedAt}
      />
      {query.isError && (
        <View className="gap-2 pt-2">
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t("common.savedData.refreshFailed")}
          />
          <Button
            variant="outline"
            label={t("common.retry")}
            onPress={query.refetch}
            isLoading={query.isFetching}
            needsServer
          />
        </View>
      )}
    </View>
  );
}
