const REFRESH_INTERVAL_MS = 300_000;

export const REFRESH_OPTIONS = { refetchInterval: REFRESH_INTERVAL_MS };

/** Every pan makes a new query, so these are neither kept in memory nor persisted. */
export const TRANSIENT_QUERY_OPTIONS = { ...REFRESH_OPTIONS, gcTime: 0 };
