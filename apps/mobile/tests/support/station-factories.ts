export function buildFuelStation(overrides = {}) {
  return {
    kind: "fuel",
    external_id: "1",
    name: "Petrofaro",
    operator: "",
    address: "Calle del Faro, 1",
    postcode: "28012",
    municipality: "Madrid",
    lat: 40.4,
    lon: -3.7,
    opening_hours: [
      { first_weekday: 1, last_weekday: 5, intervals: ["06:00-22:00"] },
    ],
    prices: [{ fuel: "gasoline_95", price_eur: 1.599 }],
    connectors: [],
    published_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildCharger(overrides = {}) {
  return buildFuelStation({
    kind: "ev",
    external_id: "A1",
    name: "Parking del Faro",
    operator: "Voltia",
    prices: [],
    connectors: [{ type: "ccs2", power_kw: 150, count: 2 }],
    ...overrides,
  });
}

export function buildCell({ lat = 40.4, lon = -3.7, ...overrides } = {}) {
  const bounds = { south: lat, west: lon, north: lat, east: lon };
  return {
    lat,
    lon,
    ...bounds,
    station_count: 1,
    best_value: 1.599,
    external_id: "1",
    ...overrides,
  };
}

/** An area with one cell for each station. */
export function buildArea(stations) {
  return {
    station_count: stations.length,
    published_at: stations[0]?.published_at ?? new Date().toISOString(),
    cells: stations.map(({ lat, lon, external_id, prices, connectors }) =>
      buildCell({
        lat,
        lon,
        external_id,
        best_value: prices[0]?.price_eur ?? connectors[0].power_kw,
      }),
    ),
    stations,
  };
}
