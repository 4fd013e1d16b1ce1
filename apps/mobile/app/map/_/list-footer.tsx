import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { StationKind } from "@/lib/stations/station";

import type { AreaState } from "./use-area";
import type { Origin } from "./use-viewport";

type ListFooterProps = {
  areaState: AreaState;
  kind: StationKind;
  origin: Origin;
};

export function ListFooter({ areaState, kind, origin }: ListFooterProps) {
  const { t } = useTranslation();
  const area = areaState.isFallback ? undefined : areaState.result?.area;
  return (
    <View className="gap-3 pt-3">
      {area && area.station_count > area.stations.length && (
        <Notice
          message={t("map.truncated", { number: area.stations.length })}
        />
      )}
      <Text variant="caption">{t(`map.origins.${origin.source}`)}</Text>
      <Text variant="caption">
        {t(`map.${kind}.source`)} {t("map.tileSources")}
      </Text>
    </View>
  );
}
