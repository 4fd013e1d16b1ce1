import type { ReactNode } from "react";

import type { Bounds, Camera, Position, Size } from "@/lib/map/geometry";

export type MapMarker = {
  /** Changes whenever `content` does, because Android draws a marker as a snapshot. */
  key: string;
  position: Position;
  label: string;
  content: ReactNode;
  onPress: () => void;
};

export type MapViewProps = {
  size: Size;
  /** The map moves whenever this is a new object. The user can move it in between. */
  camera: Camera;
  markers: MapMarker[];
  userPosition: Position | null;
  /** Called when a movement ends. */
  onBoundsChange: (bounds: Bounds) => void;
};

export type Locator = {
  /** Resolves to true if the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. Resolves to null if the device has no position. */
  getPosition(): Promise<Position | null>;
};
