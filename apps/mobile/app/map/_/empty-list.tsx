import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import type { StationKind } from "@/lib/stations/station";

import type { AreaState } from "./use-area";

type EmptyListProps = { areaState: AreaState; kind: StationKind };

export function EmptyList({ areaState, kind }: EmptyListProps) {
  const { t } = useTranslation();
  const hasImport = Boolean(areaState.result?.area.published_at);
  return (
    <QueryState query={areaState.query} isInline>
      {() => (
        <EmptyState
          icon="map-outline"
          title={t(hasImport ? `map.${kind}.empty` : "map.noData.title")}
          message={t(hasImport ? "map.emptyHint" : "map.noData.message")}
        />
      )}
    </QueryState>
  );
}
