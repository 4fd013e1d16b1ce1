"""Turns a monthly climate into the 8,760 UTC hours of a typical year with clear and cloudy days."""

from dataclasses import dataclass
from functools import cache

import numpy as np
import pandas as pd
from pvlib import atmosphere, clearsky, irradiance, solarposition

from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.calendar import HOURS_PER_DAY, SECONDS_PER_HOUR
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.solar.design.climate import read_climates

HOURS_PER_YEAR = DAYS_PER_YEAR * HOURS_PER_DAY
# The middle of each hour of a year without 29 February.
HOUR_MIDPOINTS = pd.date_range("2023-01-01 00:30", periods=HOURS_PER_YEAR, freq="h", tz="UTC")
MONTH_INDEX_BY_HOUR = HOUR_MIDPOINTS.month.to_numpy() - 1
# A day's irradiation as a share of a clear day's, from overcast to clear.
CLEAR_SKY_INDEXES = np.linspace(0.08, 1.02, 200)
# Candidate exponents of the distribution of CLEAR_SKY_INDEXES, from cloudy to sunny months.
DISTRIBUTION_EXPONENTS = np.linspace(-10, 60, 281)
GOLDEN_RATIO = (1 + 5**0.5) / 2


@dataclass(frozen=True)
class TypicalYear:
    """One value per hour. Angles are in degrees and irradiances, with pvlib's names, in W/m²."""

    solar_zenith: FloatArray
    solar_azimuth: FloatArray
    airmass: FloatArray
    ghi: FloatArray
    dni: FloatArray
    dhi: FloatArray
    dni_extra: FloatArray
    temperature_c: FloatArray


@cache
def build_typical_year(province: str) -> TypicalYear:
    climate = read_climates()[province]
    position = solarposition.ephemeris(HOUR_MIDPOINTS, climate.latitude, climate.longitude)
    zenith = position["apparent_zenith"].to_numpy()
    clear_sky_ghi = clearsky.haurwitz(position["apparent_zenith"])["ghi"].to_numpy()
    ghi = np.concatenate(
        [
            apply_clouds(clear_sky_ghi[month_index == MONTH_INDEX_BY_HOUR], month_kwh)
            for month_index, month_kwh in enumerate(climate.irradiation_kwh_per_m2)
        ]
    )
    day_of_year = HOUR_MIDPOINTS.day_of_year.to_numpy()
    components = irradiance.erbs(ghi, zenith, day_of_year)
    return TypicalYear(
        solar_zenith=zenith,
        solar_azimuth=position["azimuth"].to_numpy(),
        airmass=atmosphere.get_relative_airmass(zenith),
        ghi=ghi,
        dni=components["dni"],
        dhi=components["dhi"],
        dni_extra=irradiance.get_extra_radiation(day_of_year),
        temperature_c=climate.temperature_c[MONTH_INDEX_BY_HOUR],
    )


def apply_clouds(clear_sky_ghi: FloatArray, month_kwh_per_m2: float) -> FloatArray:
    """Attenuate the clear-sky hours of one month until they add up to `month_kwh_per_m2`."""
    month_wh = month_kwh_per_m2 * 1000
    day_count = len(clear_sky_ghi) // HOURS_PER_DAY
    daily_indexes = sample_clear_sky_indexes(month_wh / clear_sky_ghi.sum(), day_count)
    indexes = daily_indexes.repeat(HOURS_PER_DAY)
    # Hours differ most on a partly cloudy day, and hardly on a clear or an overcast one.
    amplitude = np.clip(1 - indexes, 0, indexes)
    deviation = 2 * build_uniform_sequence(len(indexes)) - 1
    ghi = clear_sky_ghi * (indexes + amplitude * deviation)
    return ghi * month_wh / ghi.sum()


def sample_clear_sky_indexes(mean_index: float, day_count: int) -> FloatArray:
    """Take evenly spaced quantiles of the truncated exponential distribution with `mean_index`."""
    densities = np.exp(np.outer(DISTRIBUTION_EXPONENTS, CLEAR_SKY_INDEXES))
    densities /= densities.sum(axis=1, keepdims=True)
    density = densities[np.abs(densities @ CLEAR_SKY_INDEXES - mean_index).argmin()]
    probabilities = (np.arange(day_count) + 0.5) / day_count
    quantiles = np.interp(probabilities, density.cumsum(), CLEAR_SKY_INDEXES)
    return quantiles[np.argsort(build_uniform_sequence(day_count))]


def build_uniform_sequence(length: int) -> FloatArray:
    """Return a low-discrepancy sequence in [0, 1): evenly spread, and the same on every run."""
    return np.arange(length, dtype=np.float64) * GOLDEN_RATIO % 1


def find_typical_hour_indexes(hour_starts: IntArray) -> IntArray:
    """Map epoch seconds to the same hour of the year. A leap year's last day wraps to the first."""
    instants = hour_starts.astype("datetime64[s]")
    second_of_year = (instants - instants.astype("datetime64[Y]")).astype(np.int64)
    return second_of_year // SECONDS_PER_HOUR % HOURS_PER_YEAR
