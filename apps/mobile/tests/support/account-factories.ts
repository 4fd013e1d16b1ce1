export function buildAccount(overrides = {}) {
  return {
    id: "user-1",
    email: "casa@example.com",
    locale: "es",
    created_at: "2026-12-01T10:00:00Z",
    alert_threshold_eur: 30,
    two_factor: false,
    recovery_code_count: 0,
    social_identities: [],
    ...overrides,
  };
}

export function buildAlert(overrides = {}) {
  return {
    id: "alert-1",
    supply_id: "supply-1",
    supply_alias: "Casa",
    tariff_id: "tariff-2",
    tariff_name: "Tres Periodos",
    supplier: "Ficticia Luz",
    logo_url: null,
    has_offer_ended: false,
    saving_eur: 45,
    current_annual_eur: 912,
    sent_at: "2027-01-08T05:00:00+01:00",
    read: false,
    ...overrides,
  };
}
