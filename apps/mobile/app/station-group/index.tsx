import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { Screen } from "@/components/screen/screen";
import { StationCard } from "@/components/stations/station-card";
import { useApi } from "@/lib/runtime";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/stations/query-options";

/** Lists a cluster whose stations are too close for the map to separate. */
export function StationGroupScreen({ route }: ScreenProps<"StationGroup">) {
  const { t } = useTranslation();
  const { bounds, filter } = route.params;
  const query = useApi().useQuery(
    "get",
    "/stations",
    { params: { query: { ...filter, ...bounds, order: "best" } } },
    TRANSIENT_QUERY_OPTIONS,
  );
  return (
    <Screen title={t(`map.${filter.kind}.groupTitle`)}>
      <QueryState query={query}>
        {area => (
          <ListContent
            data={area.stations}
            keyExtractor={station => station.external_id}
            renderItem={({ item }) => (
              <StationCard
                station={item}
                fuel={filter.fuel}
                connector={filter.connector}
                showsFuelName
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
