from datetime import datetime

import numpy as np

from tarifaro.pricing.bill import Taxes
from tarifaro.pricing.electricity import ElectricityRates, ElectricityScenario
from tarifaro.pricing.offers import Offer
from tarifaro.pricing.usage import build_usage
from tarifaro.pricing.zones import MADRID, MAINLAND, IndirectTax

RATES = ElectricityRates(
    taxes=Taxes(IndirectTax.VAT, 0.21, 0.21, 0.0511269632, 0.001),
    social_financing_eur_per_year=9.011295,
    meter_rental_eur_per_month=0.81,
)


def build_offer(energy_prices=(0.1, 0.1, 0.1), **values):
    return Offer(
        energy_price_p1=energy_prices[0],
        energy_price_p2=energy_prices[1],
        energy_price_p3=energy_prices[2],
        **{"power_price_p1": 0.1, "power_price_p2": 0.02, **values},
    )


def build_scenario(import_kwh, export_kwh=0.0, start="2026-06-01"):
    """Build a 4 kW mainland home with one hour per `import_kwh` value from midnight of `start`."""
    first_instant = int(datetime.fromisoformat(start).replace(tzinfo=MADRID).timestamp())
    hour_starts = first_instant + 3600 * np.arange(len(import_kwh))
    export_kwh = np.broadcast_to(export_kwh, len(import_kwh))
    usage = build_usage(hour_starts, np.array(import_kwh, float), export_kwh, MAINLAND)
    return ElectricityScenario(usage, power_p1_kw=4, power_p2_kw=4, rates=RATES)


def get_line_amounts(scenario, offer):
    lines = scenario.price_offers([offer]).list_line_totals(0)
    return {line.code: line.amount_eur for line in lines}
