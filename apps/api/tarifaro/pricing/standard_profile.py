"""Spreads energy over hours as the average 2.0TD household consumes it."""

from functools import cache
from pathlib import Path

import numpy as np

from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.calendar import HOURS_PER_DAY, HourCalendar, Period
from tarifaro.pricing.money import MONTHS_PER_YEAR

PROFILE_PATH = Path(__file__).parent / "data" / "standard_profile.txt"


@cache
def load_weight_table() -> FloatArray:
    """Indexed by month from 0, by whether the day is a working day, and by clock hour."""
    rows = np.loadtxt(PROFILE_PATH, encoding="utf-8")
    return rows[:, -HOURS_PER_DAY:].reshape(MONTHS_PER_YEAR, 2, HOURS_PER_DAY)


def get_profile_weights(calendar: HourCalendar) -> FloatArray:
    day_type = calendar.is_working_day.astype(np.int64)
    return load_weight_table()[calendar.month - 1, day_type, calendar.clock_hour]


def spread_total(total_kwh: float, weights: FloatArray) -> FloatArray:
    return total_kwh * weights / weights.sum()


def spread_by_period(period_kwh: FloatArray, periods: IntArray, weights: FloatArray) -> FloatArray:
    """Keep each tariff period's kWh in its hours, unless a period with energy has no hours."""
    weight_sums = sum_by_period(weights, periods)
    if period_kwh[weight_sums == 0].any():
        return spread_total(period_kwh.sum(), weights)
    return period_kwh[periods] * weights / weight_sums[periods]


def sum_by_period(values: FloatArray, periods: IntArray) -> FloatArray:
    return np.bincount(periods, weights=values, minlength=len(Period)).astype(np.float64)
