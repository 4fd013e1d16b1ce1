export const TOKENS = { access_token: "access-1", refresh_token: "refresh-1" };

export const WINDOW = {
  start: "2026-01-01",
  end: "2026-12-31",
  hour_count: 8760,
  covered_days: 365,
  annual_kwh: 3000,
  is_partial: false,
};

export const TERMS = {
  intro_price: null,
  special_price: null,
  minimum_term_months: 0,
  new_customers_only: false,
  surcharge_price: 0,
  virtual_battery_percent: 0,
};

export function buildTariff(overrides = {}) {
  return {
    id: "tariff-1",
    supplier: "Ejemplo Energía",
    logo_url: null,
    name: "Precio Único",
    kind: "electricity",
    type: "fixed",
    energy_price_p1: 0.15,
    energy_price_p2: 0.15,
    energy_price_p3: 0.15,
    power_price_p1: 0.1,
    power_price_p2: 0.02,
    ...overrides,
  };
}

export function buildSupply(overrides = {}) {
  return {
    id: "supply-1",
    kind: "electricity",
    cups: "ES0021000000000001RK",
    alias: "Casa",
    postcode: "28001",
    power_p1_kw: 4.6,
    power_p2_kw: 4.6,
    annual_gas_kwh: null,
    social_discount: "",
    social_discount_limit_kwh: 1587,
    seasonal: false,
    second_home: false,
    has_solar: false,
    has_electric_vehicle: false,
    current_tariff_id: "tariff-1",
    current_tariff: buildTariff(),
    current_prices: null,
    ...overrides,
  };
}

export function buildSupplySummary(overrides = {}) {
  return {
    supply_id: "supply-1",
    alias: "Casa",
    kind: "electricity",
    postcode: "28001",
    current_annual_eur: 912,
    tariff_name: "Precio Único",
    missing_data: null,
    last_month: "2026-12-01",
    last_month_eur: 78.4,
    best_saving_eur: 172,
    best_recent_saving_eur: null,
    ...overrides,
  };
}

export function buildOffer(overrides = {}) {
  return {
    tariff_id: "tariff-2",
    name: "Tres Periodos",
    supplier: "Ficticia Luz",
    logo_url: null,
    type: "tou",
    annual_eur: 740,
    saving_eur: 172,
    recent_annual_eur: null,
    recent_saving_eur: null,
    fixed_eur: 265,
    energy_eur: 475,
    surplus_eur: 0,
    badges: [],
    ...overrides,
  };
}

export function buildComparison(overrides = {}) {
  return {
    supply_id: "supply-1",
    run_at: "2027-01-08T10:00:00Z",
    missing_data: null,
    window: WINDOW,
    current_annual_eur: 912,
    best_saving_eur: 172,
    last_month: null,
    reason: { code: "off_peak_use", percent: 52 },
    rates_expired_on: null,
    gas_year: null,
    unpriced_offers: [],
    results: [buildOffer()],
    ...overrides,
  };
}

export function buildBreakdown(overrides = {}) {
  return {
    offer: buildOffer(),
    covered_days: 365,
    terms: TERMS,
    promotions: [],
    rates_expired_on: null,
    window_eur: 740,
    lines: [
      {
        code: "power_p1",
        quantity: 1679,
        unit: "kw_day",
        unit_price: 0.09,
        amount_eur: 151.11,
      },
    ],
    months: [{ month: "2026-01-01", offer_eur: 70, current_eur: 85 }],
    checked_on: "2026-11-25",
    url: "https://example.com/luz",
    ...overrides,
  };
}
