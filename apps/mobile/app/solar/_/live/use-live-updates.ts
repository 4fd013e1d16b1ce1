import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { subscribeToSocket } from "@/lib/api/subscription";
import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime";
import { useSetSolarLive, useSolarLiveQuery } from "@/lib/solar-live";

type LiveMessage = { type: "solar_live"; live: Schemas["SolarLive"] };

/** Keeps the socket open only while the screen is visible, because the socket drives the polling. */
export function useLiveUpdates(supplyId: string): void {
  const runtime = useRuntime();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const { refetch } = useSolarLiveQuery(supplyId);
  const setSolarLive = useSetSolarLive(supplyId);
  const onReady = useEffectEvent(() => refetch());
  const onMessage = useEffectEvent(({ live }: LiveMessage) =>
    setSolarLive(live),
  );

  useEffect(() => {
    if (!isScreenFocused || !isAppActive) return;
    const path = `/supplies/${supplyId}/solar-live`;
    return subscribeToSocket(runtime, path, { onReady, onMessage });
  }, [runtime, supplyId, isScreenFocused, isAppActive]);
}
