import type { ComponentType } from "react";

import type { Locator, MapViewProps } from "@/lib/service-types/map";

export type StationsServices = {
  MapView: ComponentType<MapViewProps>;
  locator: Locator;
};
