import {
  type CSSProperties,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useState,
} from "react";

import {
  getBounds,
  type Position,
  projectPosition,
  unprojectPoint,
} from "@/lib/map/geometry";
import type { MapViewProps } from "@/lib/service-types/map";
import { useColors } from "@/lib/theme/use-colors";

import { MapTileLayer } from "./map-tile-layer";

const IDLE_DELAY_MS = 150;

/** Draws the phone's tiles and markers with DOM elements. Dragging pans it. */
export function BrowserMapView({
  size,
  camera,
  markers,
  userPosition,
  onBoundsChange,
}: MapViewProps) {
  const colors = useColors();
  const [currentCamera, setCurrentCamera] = useState(camera);
  const { zoom } = currentCamera;
  const center = projectPosition(currentCamera.center, zoom);
  const origin = {
    x: center.x - size.width / 2,
    y: center.y - size.height / 2,
  };

  useEffect(() => setCurrentCamera(camera), [camera]);

  const reportBounds = useEffectEvent((idleCamera: typeof camera) =>
    onBoundsChange(getBounds(idleCamera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(currentCamera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentCamera]);

  function panMap(event: PointerEvent): void {
    if (event.buttons === 0) return;
    // Keeps a drag that starts on a marker from pressing it.
    event.currentTarget.setPointerCapture(event.pointerId);
    setCurrentCamera(previous => {
      const { x, y } = projectPosition(previous.center, zoom);
      const point = { x: x - event.movementX, y: y - event.movementY };
      return { center: unprojectPoint(point, zoom), zoom };
    });
  }

  function getPositionStyle(position: Position): CSSProperties {
    const { x, y } = projectPosition(position, zoom);
    return {
      position: "absolute",
      left: x - origin.x,
      top: y - origin.y,
      width: "max-content",
      transform: "translate(-50%, -50%)",
    };
  }

  return (
    <div
      onPointerMove={panMap}
      style={{
        ...size,
        position: "relative",
        overflow: "clip",
        cursor: "grab",
        touchAction: "none",
        userSelect: "none",
      }}
    >
      <MapTileLayer origin={origin} zoom={zoom} size={size} />
      {markers.map(marker => (
        <button
          key={marker.key}
          type="button"
          aria-label={marker.label}
          onClick={marker.onPress}
          style={getPositionStyle(marker.position)}
        >
          {marker.content}
        </button>
      ))}
      {userPosition && (
        <div
          style={{
            ...getPositionStyle(userPosition),
            padding: 6,
            borderRadius: "50%",
            background: colors.grid,
            border: `3px solid ${colors["brand-foreground"]}`,
            boxShadow: `0 0 6px ${colors.grid}`,
            pointerEvents: "none",
          }}
        />
      )}
    </div>
  );
}
