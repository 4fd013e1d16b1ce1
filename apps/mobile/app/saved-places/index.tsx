import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { Screen } from "@/components/screen/screen";
import { StationCard } from "@/components/stations/station-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useApi } from "@/lib/runtime";
import { REFRESH_OPTIONS } from "@/lib/stations/query-options";

import { MissingPlaceCard } from "./_/missing-place-card";
import { PublicationTimes } from "./_/publication-times";

export function SavedPlacesScreen({
  route,
  navigation,
}: ScreenProps<"SavedPlaces">) {
  const { t } = useTranslation();
  const query = useApi().useQuery(
    "get",
    "/saved-places",
    undefined,
    REFRESH_OPTIONS,
  );
  return (
    <Screen title={t("map.saved.title")}>
      <QueryState query={query}>
        {places => (
          <ListContent
            data={places}
            keyExtractor={place => `${place.kind}/${place.external_id}`}
            renderItem={({ item: place }) =>
              place.station ? (
                <StationCard
                  station={place.station}
                  fuel={route.params.fuel}
                  showsFuelName
                />
              ) : (
                <MissingPlaceCard place={place} />
              )
            }
            ListHeaderComponent={
              <PublicationTimes
                places={places}
                fetchedAt={query.dataUpdatedAt}
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon="star-outline"
                title={t("map.saved.empty.title")}
                message={t("map.saved.empty.message")}
              >
                <Button
                  label={t("map.saved.empty.action")}
                  onPress={navigation.goBack}
                />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
