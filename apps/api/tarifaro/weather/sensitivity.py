"""Compares a home's consumption on cold and hot days with that on mild days."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

# Daily mean temperatures. The days between two bands belong to neither.
COLD_BELOW_C = 12
MILD_FROM_C = 15
MILD_TO_C = 22
HOT_ABOVE_C = 25
MIN_DAY_COUNT = 7


@dataclass(frozen=True)
class TemperatureBand:
    threshold_c: int
    day_count: int
    daily_kwh: float
    # Relative to a mild day.
    change_percent: int


@dataclass(frozen=True)
class WeatherSensitivity:
    """A band is None if it has too few days."""

    mild_daily_kwh: float
    cold: TemperatureBand | None
    hot: TemperatureBand | None


def calculate_sensitivity(days: Sequence[tuple[float, float]]) -> WeatherSensitivity | None:
    """`days` holds (mean temperature, kWh) pairs. Return None if nothing can be compared."""
    mild_kwh = [kwh for mean_c, kwh in days if MILD_FROM_C <= mean_c <= MILD_TO_C]
    if len(mild_kwh) < MIN_DAY_COUNT or not any(mild_kwh):
        return None

    def build_band(threshold_c: int, band_kwh: list[float]) -> TemperatureBand | None:
        if len(band_kwh) < MIN_DAY_COUNT:
            return None
        percent = round(100 * (fmean(band_kwh) / fmean(mild_kwh) - 1))
        return TemperatureBand(threshold_c, len(band_kwh), round(fmean(band_kwh), 2), percent)

    cold = build_band(COLD_BELOW_C, [kwh for mean_c, kwh in days if mean_c < COLD_BELOW_C])
    hot = build_band(HOT_ABOVE_C, [kwh for mean_c, kwh in days if mean_c > HOT_ABOVE_C])
    return WeatherSensitivity(round(fmean(mild_kwh), 2), cold, hot) if cold or hot else None
