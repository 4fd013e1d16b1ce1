import { useSyncExternalStore } from "react";

import type { Schemas } from "@/lib/api/types";

const CLOCK_INTERVAL_MS = 1000;
const MS_PER_MINUTE = 60_000;
const STALE_AFTER_MINUTES = 15;

type ReadingAge = { minutes: number; isStale: boolean };

/** Follows the phone's clock, so a reading turns stale without any new data. */
export function useReadingAge(
  reading: Schemas["PowerFlows"] | null | undefined,
): ReadingAge | null {
  const minutes = useSyncExternalStore(subscribeToClock, () =>
    reading
      ? Math.floor((Date.now() - Date.parse(reading.ts)) / MS_PER_MINUTE)
      : null,
  );
  if (minutes === null) return null;
  return { minutes, isStale: minutes >= STALE_AFTER_MINUTES };
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}
