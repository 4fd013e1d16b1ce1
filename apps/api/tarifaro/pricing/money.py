import numpy as np

from tarifaro.pricing.arrays import FloatArray, Values

DAYS_PER_YEAR = 365
MONTHS_PER_YEAR = 12
# An exact half cent such as 1.015 is stored slightly below its value in float64.
TOLERANCE_CENTS = 1e-9


def round_to_cents(amount_eur: Values) -> FloatArray:
    """Round half away from zero, as bills do."""
    cents = np.floor(np.abs(amount_eur) * 100 + (0.5 + TOLERANCE_CENTS))
    # Adding 0.0 turns -0.0 into 0.0.
    return np.copysign(cents, amount_eur) / 100 + 0.0


def convert_monthly_to_daily(monthly_price: float) -> float:
    return monthly_price * MONTHS_PER_YEAR / DAYS_PER_YEAR
