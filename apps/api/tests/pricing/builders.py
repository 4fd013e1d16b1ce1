from datetime import datetime

import numpy as np

from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.pricing.market import HourlyPrices, MarketPrices
from tarifaro.pricing.offers import Offer
from tarifaro.pricing.rates import ElectricityRates, ElectricityTax, IndexRates, Taxes
from tarifaro.pricing.usage import build_usage
from tarifaro.pricing.zones import MADRID, MAINLAND, IndirectTax

RATES = ElectricityRates(
    taxes=Taxes(IndirectTax.VAT, 0.21, 0.21, ElectricityTax(0.0511269632, 0.001)),
    social_financing_eur_per_year=9.011295,
    meter_rental_eur_per_month=0.81,
    energy_tolls_eur_per_kwh=(0.09, 0.03, 0.003),
    power_tolls_eur_per_kw_year=(27.24942, 0.701063),
    pvpc_margin_eur_per_kw_year=3.113,
    index=IndexRates(0.024, (0.167, 0.163, 0.18), 0.002658, 0.015),
)
JUNE_HOUR_COUNT = 720
JULY_HOUR_COUNT = 744


def build_offer(energy_prices=(0.1, 0.1, 0.1), **values):
    return Offer(
        energy_price_p1=energy_prices[0],
        energy_price_p2=energy_prices[1],
        energy_price_p3=energy_prices[2],
        **{"type": "tou", "power_price_p1": 0.1, "power_price_p2": 0.02, **values},
    )


def build_hourly_offer(type, **values):
    return build_offer(energy_prices=(0, 0, 0), type=type, **values)


def build_scenario(import_kwh, export_kwh=0.0, start="2026-06-01", market_prices=0.1, **values):
    """Build a 4 kW mainland home with one hour per `import_kwh` value from midnight of `start`."""
    first_instant = int(datetime.fromisoformat(start).replace(tzinfo=MADRID).timestamp())
    hour_starts = first_instant + 3600 * np.arange(len(import_kwh))
    export_kwh = np.broadcast_to(export_kwh, len(import_kwh))
    usage = build_usage(hour_starts, np.array(import_kwh, float), export_kwh, MAINLAND)
    series = HourlyPrices(np.broadcast_to(market_prices, len(import_kwh)), recent_mean=0.2)
    market = MarketPrices(pvpc=series, wholesale=series, surplus=series)
    return ElectricityScenario(usage, 4, 4, RATES, market, **{"start_month": 6, **values})


def get_line_amounts(scenario, offer):
    lines = scenario.price_offers([offer]).list_line_totals(0)
    return {line.code: line.amount_eur for line in lines}
