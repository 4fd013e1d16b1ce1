import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListContent } from "@/components/screen/list-content";
import { StationCard } from "@/components/stations/station-card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getDistanceKm } from "@/lib/map/geometry";
import { getMainPrice } from "@/lib/stations/station";

import { EmptyList } from "./empty-list";
import { FilterChips, type FilterProps } from "./filter-chips";
import { ListFooter } from "./list-footer";
import { ListHeading } from "./list-heading";
import { getLowestPrice, listVisibleStations, sortStations } from "./listing";
import { MapCard } from "./map-card";
import { useArea } from "./use-area";
import { useMarkers } from "./use-markers";
import { useViewport } from "./use-viewport";

/** The map, and under it the list of the stations that it shows. */
export function StationBrowser({ filter, onFilterChange }: FilterProps) {
  const { t } = useTranslation();
  const viewport = useViewport();
  const { bounds, origin } = viewport;
  const areaState = useArea(filter, bounds, origin.position);
  const markers = useMarkers(areaState, filter, viewport);
  const stations = listVisibleStations(areaState, bounds);
  const lowestPrice = getLowestPrice(areaState);
  return (
    <ListContent
      // On Android, pull to refresh would capture a downward pan of the map.
      onRefresh={null}
      data={sortStations(stations, filter, origin.position)}
      keyExtractor={station => station.external_id}
      renderItem={({ item: station }) => (
        <StationCard
          station={station}
          fuel={filter.fuel}
          connector={filter.connector}
          distanceKm={getDistanceKm(origin.position, station)}
          isCheapest={
            lowestPrice !== undefined &&
            getMainPrice(station, filter.fuel)?.price_eur === lowestPrice
          }
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <SegmentedControl
            label={t("map.filters.kind")}
            options={[
              { value: "fuel", label: t("map.fuel.title") },
              { value: "ev", label: t("map.ev.title") },
            ]}
            value={filter.kind}
            onChange={kind => onFilterChange({ ...filter, kind })}
          />
          <MapCard viewport={viewport} markers={markers}>
            <FilterChips filter={filter} onFilterChange={onFilterChange} />
          </MapCard>
          {stations.length > 0 && (
            <ListHeading
              areaState={areaState}
              filter={filter}
              onFilterChange={onFilterChange}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyList areaState={areaState} kind={filter.kind} />
      }
      ListFooterComponent={
        <ListFooter areaState={areaState} kind={filter.kind} origin={origin} />
      }
    />
  );
}
