import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import { getCamera } from "@/lib/map/geometry";
import { MAX_ZOOM } from "@/lib/map/tiles";
import type { MapMarker } from "@/lib/service-types/map";
import type { StationFilter } from "@/lib/stations/filter";

import { type Cell, clusterCells } from "./clustering";
import { getLowestPrice } from "./listing";
import { StationMarker } from "./station-marker";
import type { AreaState } from "./use-area";
import type { Viewport } from "./use-viewport";

const CLUSTER_ZOOM_STEP = 2;
// A native map stops near a requested zoom, not exactly at it.
const ZOOM_TOLERANCE = 0.5;

export function useMarkers(
  areaState: AreaState,
  filter: StationFilter,
  viewport: Viewport,
): MapMarker[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { kind, fuel } = filter;
  const { zoom } = getCamera(viewport.bounds, viewport.size);
  const lowestPrice = getLowestPrice(areaState);

  function formatValue(value: number): string {
    if (kind === "fuel") return formatter.formatEuros(value, 3);
    return value > 0
      ? formatter.formatQuantity(value, "kW", 1)
      : t("map.unknownPowerShort");
  }

  function openCluster(cluster: Cell): void {
    const { lat, lon, south, west, north, east, external_id } = cluster;
    const isSinglePoint = south === north && west === east;
    if (cluster.station_count === 1) {
      navigation.navigate("Station", {
        stationKey: { kind, external_id },
        fuel,
      });
    } else if (isSinglePoint || zoom > MAX_ZOOM - ZOOM_TOLERANCE) {
      const bounds = { south, west, north, east };
      navigation.navigate("StationGroup", { bounds, filter });
    } else {
      viewport.moveCamera({
        center: { lat, lon },
        zoom: zoom + CLUSTER_ZOOM_STEP,
      });
    }
  }

  const cells = areaState.result?.area.cells ?? [];
  return clusterCells(cells, kind, viewport.bounds, zoom).map(cluster => {
    const count = cluster.station_count;
    const value = formatValue(cluster.best_value);
    const isCheapest = cluster.best_value === lowestPrice;
    return {
      key: [cluster.external_id, count, value, isCheapest].join(),
      position: { lat: cluster.lat, lon: cluster.lon },
      label: t(`map.${kind}.marker`, { count, value }),
      content: (
        <StationMarker
          text={value}
          stationCount={count}
          isCheapest={isCheapest}
        />
      ),
      onPress: () => openCluster(cluster),
    };
  });
}
