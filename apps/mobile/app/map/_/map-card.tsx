import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { getCamera } from "@/lib/map/geometry";
import { useServices } from "@/lib/runtime";
import type { MapMarker } from "@/lib/service-types/map";
import { showToast } from "@/lib/toast";

import type { Viewport } from "./use-viewport";

type MapCardProps = {
  viewport: Viewport;
  markers: MapMarker[];
  /** The controls along the top edge. */
  children: ReactNode;
};

export function MapCard({ viewport, markers, children }: MapCardProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { size, bounds, origin } = viewport;

  function changeZoom(step: number): void {
    const { center, zoom } = getCamera(bounds, size);
    viewport.moveCamera({ center, zoom: Math.round(zoom) + step });
  }

  async function centerOnUser(): Promise<void> {
    if (!(await viewport.centerOnUser())) showToast(t("map.locationFailed"));
  }

  return (
    <View className="overflow-hidden rounded-2xl bg-map-water" style={size}>
      <MapView
        size={size}
        camera={viewport.camera}
        markers={markers}
        userPosition={origin.source === "user" ? origin.position : null}
        onBoundsChange={viewport.setBounds}
      />
      <View className="absolute top-2 left-2 max-w-[95%] flex-row gap-2">
        {children}
      </View>
      <View className="absolute right-2 bottom-8 rounded-full border border-secondary bg-card">
        <IconButton
          icon="add"
          label={t("map.zoomIn")}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon="remove"
          label={t("map.zoomOut")}
          onPress={() => changeZoom(-1)}
        />
        <IconButton
          icon="locate"
          label={t("map.locate")}
          onPress={centerOnUser}
        />
      </View>
      <View className="absolute right-0 bottom-0 rounded-tl-lg bg-card pr-4 pl-2">
        <Text
          variant="caption"
          allowFontScaling={false}
          className="text-[10px] leading-4"
        >
          {t("map.attribution")}
        </Text>
      </View>
    </View>
  );
}
