import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useColorScheme } from "react-native";
import MapView, { Marker, type Region, UrlTile } from "react-native-maps";

import { QueryState } from "@/components/query-state";
import { type Bounds, getBounds } from "@/lib/map/geometry";
import {
  MAX_TILE_ZOOM,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_PIXEL_SIZE,
} from "@/lib/map/tiles";
import type { MapViewProps } from "@/lib/service-types/map";

import { installTiles } from "./map-tiles";

const ANIMATION_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function DeviceMapView(props: MapViewProps) {
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  const tilesQuery = useQuery({
    queryKey: ["map-tiles", theme],
    queryFn: () => installTiles(theme),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  return (
    <QueryState query={tilesQuery} isInline>
      {tileDirectory => <TiledMap tileDirectory={tileDirectory} {...props} />}
    </QueryState>
  );
}

type TiledMapProps = MapViewProps & { tileDirectory: string };

function TiledMap({
  tileDirectory,
  size: { width, height },
  camera,
  markers,
  userPosition,
  onBoundsChange,
}: TiledMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() =>
    convertToRegion(getBounds(camera, { width, height })),
  );

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(
      convertToRegion(getBounds(camera, { width, height })),
      ANIMATION_DURATION_MS,
    );
  }, [isReady, camera, width, height]);

  function reportRegion(region: Region): void {
    // A region without width, or one across the antimeridian, has no zoom level.
    if (region.longitudeDelta > 0) onBoundsChange(convertToBounds(region));
  }

  return (
    <MapView
      ref={mapRef}
      style={{ width, height }}
      // Hides the base map on Android, as shouldReplaceMapContent does on iOS.
      mapType="none"
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
    >
      <UrlTile
        // Android misreads a tileCachePath that changes after mounting.
        key={tileDirectory}
        // In offline mode, tiles come only from tileCachePath.
        urlTemplate="file:///unused/{z}/{x}/{y}"
        offlineMode
        tileCachePath={tileDirectory}
        tileSize={TILE_PIXEL_SIZE}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {markers.map(({ key, position, label, content, onPress }) => (
        <Marker
          key={`${tileDirectory} ${key}`}
          coordinate={{ latitude: position.lat, longitude: position.lon }}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}

function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds(region: Region): Bounds {
  return {
    south: region.latitude - region.latitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
  };
}
