from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np

from tarifaro.pricing.arrays import FloatArray


@dataclass(frozen=True, kw_only=True)
class Offer:
    """A tariff's prices before taxes: energy in EUR/kWh, power in EUR per kW and day."""

    energy_price_p1: float
    energy_price_p2: float
    energy_price_p3: float
    power_price_p1: float
    power_price_p2: float
    energy_discount_percent: float = 0.0
    surcharge_price: float = 0.0
    surplus_price: float | None = None
    fixed_monthly_eur: float = 0.0


def build_column(values: Iterable[float]) -> FloatArray:
    """Shape one value per offer as (offer, 1), which broadcasts over billing months."""
    return np.fromiter(values, dtype=np.float64)[:, np.newaxis]
