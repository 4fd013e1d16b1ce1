export function buildMeterLink(overrides = {}) {
  return {
    cups: "ES0021000000000001RK",
    holder_nif_suffix: "78Z",
    authorization_end: "2028-09-03",
    needs_renewal: false,
    request_expires_at: "2027-01-22T10:00:00Z",
    problem: null,
    is_running: false,
    checked_at: null,
    synced_month_count: 24,
    history_month_count: 24,
    ...overrides,
  };
}

export function buildMeterState(overrides = {}) {
  return {
    status: "none",
    last_sync_at: null,
    newest_reading_date: null,
    operator: { nif: "B00000000", portal_url: "https://datadis.test" },
    link: null,
    ...overrides,
  };
}
