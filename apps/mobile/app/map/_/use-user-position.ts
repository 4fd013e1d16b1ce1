import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { containsPosition, type Position } from "@/lib/map/geometry";
import { useServices } from "@/lib/runtime";

const SPAIN_BOUNDS = { south: 27, west: -19, north: 44, east: 5 };

type UserPosition = {
  position: Position | null;
  /** Asks for the permission if needed. Resolves to null without it, or outside Spain. */
  locateUser: () => Promise<Position | null>;
};

export function useUserPosition(): UserPosition {
  const { locator } = useServices();
  const isFocused = useIsFocused();
  const [hasPermission, setHasPermission] = useState(false);
  const query = useQuery({
    queryKey: ["user-position"],
    queryFn: () => locator.getPosition(),
    // Elsewhere the map has neither tiles nor stations.
    select: position =>
      position && containsPosition(SPAIN_BOUNDS, position) ? position : null,
    enabled: hasPermission && isFocused,
    networkMode: "always",
    gcTime: 0,
  });

  async function locateUser(): Promise<Position | null> {
    const isGranted = await locator.requestPermission();
    setHasPermission(isGranted);
    return isGranted ? ((await query.refetch()).data ?? null) : null;
  }

  return { position: query.data ?? null, locateUser };
}
