import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 15_000;

/** The current time in epoch milliseconds, for text that ages while it is on the screen. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
