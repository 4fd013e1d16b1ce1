import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useContentPadding } from "@/components/screen/use-content-padding";
import {
  type Bounds,
  type Camera,
  getBounds,
  getCamera,
  type Position,
  type Size,
} from "@/lib/map/geometry";
import { MAX_ZOOM, MIN_ZOOM } from "@/lib/map/tiles";
import { useApi } from "@/lib/runtime";

import { useUserPosition } from "./use-user-position";

const SPAIN_CAMERA = { center: { lat: 40.2, lon: -2.6 }, zoom: 4.8 };
const TOWN_ZOOM = 11;
const HEIGHT_FRACTION = 0.42;
const MIN_HEIGHT = 280;

/** Where distances are measured from. */
export type Origin = { source: "user" | "supply" | "map"; position: Position };

export type Viewport = {
  size: Size;
  /** The last requested camera. `bounds` also follows the user's gestures. */
  camera: Camera;
  bounds: Bounds;
  origin: Origin;
  setBounds: (bounds: Bounds) => void;
  moveCamera: (camera: Camera) => void;
  /** Resolves to false if the user has no known position in Spain. */
  centerOnUser: () => Promise<boolean>;
};

/** Starts on the user's position, or else on the first supply's postcode, or else on Spain. */
export function useViewport(): Viewport {
  const size = useMapSize();
  const { position, locateUser } = useUserPosition();
  const supplyCamera = useSupplyCamera();
  const [requestedCamera, setRequestedCamera] = useState<Camera>();
  const [reportedBounds, setBounds] = useState<Bounds>();
  const camera = requestedCamera ?? supplyCamera ?? SPAIN_CAMERA;
  const bounds = reportedBounds ?? getBounds(camera, size);

  function moveCamera({ center, zoom }: Camera): void {
    const clampedZoom = Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
    setRequestedCamera({ center, zoom: clampedZoom });
  }

  async function centerOnUser(): Promise<boolean> {
    const center = await locateUser();
    if (center) moveCamera({ center, zoom: TOWN_ZOOM });
    return center !== null;
  }

  const handleMount = useEffectEvent(centerOnUser);
  useEffect(() => {
    handleMount();
  }, []);

  function getOrigin(): Origin {
    if (position) return { source: "user", position };
    if (supplyCamera)
      return { source: "supply", position: supplyCamera.center };
    return { source: "map", position: getCamera(bounds, size).center };
  }

  const origin = getOrigin();
  return { size, camera, bounds, origin, setBounds, moveCamera, centerOnUser };
}

function useMapSize(): Size {
  const { width, height } = useWindowDimensions();
  const { paddingHorizontal } = useContentPadding();
  return {
    width: width - 2 * paddingHorizontal,
    height: Math.max(Math.round(height * HEIGHT_FRACTION), MIN_HEIGHT),
  };
}

function useSupplyCamera(): Camera | undefined {
  const supply = useApi().useQuery("get", "/supplies").data?.[0];
  const lat = supply?.latitude;
  const lon = supply?.longitude;
  // A new object would move the map.
  return useMemo(
    () =>
      lat === undefined || lon === undefined
        ? undefined
        : { center: { lat, lon }, zoom: TOWN_ZOOM },
    [lat, lon],
  );
}
