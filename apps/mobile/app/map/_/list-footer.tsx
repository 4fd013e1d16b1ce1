import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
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
      <Footnote>{t(`map.origins.${origin.source}`)}</Footnote>
      <Footnote>
        {t(`map.${kind}.source`)} {t("map.tileSources")}
      </Footnote>
    </View>
  );
}
