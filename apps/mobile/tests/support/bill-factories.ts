const NOVEMBER = {
  period_start: "2026-10-31",
  period_end: "2026-11-30",
  total_eur: 74.87,
  energy_kwh: 300,
  energy_p1_kwh: 80,
  energy_p2_kwh: 70,
  energy_p3_kwh: 150,
  contract_end: null,
  penalty_end: null,
  surplus_eur: null,
  parsed_ok: true,
  is_adjustment: false,
};

export function buildDraft(overrides = {}) {
  return {
    ...NOVEMBER,
    id: "draft-1",
    kind: "electricity",
    cups: "ES0021000000000001RK",
    postcode: "28001",
    power_p1_kw: 3.45,
    power_p2_kw: 3.45,
    energy_price_p1: 0.2,
    energy_price_p2: 0.14,
    energy_price_p3: 0.1,
    power_price_p1: 0.1,
    power_price_p2: 0.02,
    fixed_daily_eur: null,
    energy_discount_percent: null,
    annual_gas_kwh: null,
    has_usable_prices: true,
    regulated_tariff_id: null,
    warnings: [],
    has_file: false,
    is_recognizing: false,
    supply_id: "supply-1",
    is_duplicate: false,
    has_newer_bill: false,
    supply_updates: [],
    ...overrides,
  };
}

export function buildBill(overrides = {}) {
  return {
    ...NOVEMBER,
    id: "bill-1",
    supply_id: "supply-1",
    day_count: 30,
    supplier_name: "Iberdrola",
    max_demand_p1_kw: null,
    max_demand_p2_kw: null,
    file_uri: "/bills/bill-1/file",
    file_name: "factura-2026-11-30.pdf",
    content_type: "application/pdf",
    page_count: 1,
    meter_check: null,
    ...overrides,
  };
}
