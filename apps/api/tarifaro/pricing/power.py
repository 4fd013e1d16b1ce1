"""Chooses a contracted power from a home's demand. One hour's kWh is its mean kW."""

import numpy as np

from tarifaro.pricing.arrays import FloatArray, IntArray

SINGLE_PHASE_STEPS_KW = (
    *(0.345, 0.69, 0.805, 1.15, 1.725),
    *(2.3, 3.45, 4.6, 5.75, 6.9, 8.05, 9.2, 10.35, 11.5, 14.49),
)
THREE_PHASE_STEPS_KW = (1.039, 2.078, 2.425, 3.464, 5.196, 6.928, 10.392, 13.856)
# Hourly means hide short peaks, so the 1% rule alone advises powers that trip.
MIN_RECOMMENDED_KW = 2.3
MAX_POWER_KW = 15
MAX_EXCEEDED_PERCENT = 1


def list_selectable_powers(*extra_powers_kw: float) -> FloatArray:
    """List every multiple of 0.1 kW, every standard step and `extra_powers_kw`, ascending."""
    tenths = np.arange(1, MAX_POWER_KW * 10 + 1) / 10
    return np.unique([*tenths, *SINGLE_PHASE_STEPS_KW, *THREE_PHASE_STEPS_KW, *extra_powers_kw])


def count_exceeded_hours(hourly_kw: FloatArray, powers_kw: FloatArray) -> IntArray:
    return len(hourly_kw) - np.searchsorted(np.sort(hourly_kw), powers_kw, side="right")


def recommend_power(hourly_kw: FloatArray, contracted_kw: float) -> float:
    """Return the lowest step that at most 1% of the non-empty `hourly_kw` exceed."""
    allowed_hour_count = len(hourly_kw) * MAX_EXCEEDED_PERCENT // 100
    return find_covering_power(float(np.sort(hourly_kw)[-1 - allowed_hour_count]), contracted_kw)


def find_covering_power(demand_kw: float, contracted_kw: float) -> float:
    """Return the lowest step that covers `demand_kw`, or `contracted_kw` if lower and enough."""
    steps = THREE_PHASE_STEPS_KW if contracted_kw in THREE_PHASE_STEPS_KW else SINGLE_PHASE_STEPS_KW
    candidates = [contracted_kw, *(step for step in steps if step >= MIN_RECOMMENDED_KW)]
    return min((power for power in candidates if power >= demand_kw), default=MAX_POWER_KW)
