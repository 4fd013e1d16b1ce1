"""Generates plausible hourly consumption, reproducibly."""

from dataclasses import dataclass
from datetime import UTC, datetime

import numpy as np

from tarifaro.consumption.readings import HourReading
from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.calendar import SECONDS_PER_HOUR, HourCalendar, classify_hours
from tarifaro.pricing.zones import MAINLAND

HOURS_PER_YEAR = 8760
# Relative load at clock hours 0, 3, ..., 24.
DAILY_SHAPE = [0.7, 0.35, 0.45, 0.95, 0.95, 1.2, 1.1, 1.9, 0.7]
MONTHLY_SHAPE = np.array([1.3, 1.2, 1.0, 0.85, 0.8, 0.9, 1.15, 1.1, 0.85, 0.85, 1.0, 1.25])


@dataclass(frozen=True)
class HomeProfile:
    annual_kwh: float
    peak_kw: float
    solar_kwp: float = 0.0


def generate_hours(profile: HomeProfile, start: datetime, end: datetime) -> list[HourReading]:
    hour_starts = np.arange(int(start.timestamp()), int(end.timestamp()), SECONDS_PER_HOUR)
    calendar = classify_hours(hour_starts, MAINLAND)
    random = np.random.default_rng(int(profile.annual_kwh))
    load_kwh = generate_load(profile, calendar, random)
    net_kwh = np.round(load_kwh - generate_production(profile, calendar, random), 3)
    return [
        HourReading(
            hour_start=datetime.fromtimestamp(hour_start, UTC),
            import_kwh=max(0.0, kwh),
            export_kwh=max(0.0, -kwh) if profile.solar_kwp else None,
        )
        for hour_start, kwh in zip(hour_starts.tolist(), net_kwh.tolist(), strict=True)
    ]


def generate_load(
    profile: HomeProfile, calendar: HourCalendar, random: np.random.Generator
) -> FloatArray:
    load = (
        np.interp(calendar.clock_hour, range(0, 25, 3), DAILY_SHAPE)
        * MONTHLY_SHAPE[calendar.month - 1]
        * np.where(calendar.is_working_day, 1.0, 1.2)
        * random.lognormal(sigma=0.55, size=len(calendar.date))
    )
    return np.minimum(load / load.mean() * profile.annual_kwh / HOURS_PER_YEAR, profile.peak_kw)


def generate_production(
    profile: HomeProfile, calendar: HourCalendar, random: np.random.Generator
) -> FloatArray:
    season = np.cos((calendar.month - 6.5) * np.pi / 6)
    distance_from_noon = (calendar.clock_hour - 13.3) / (5.6 + 1.3 * season)
    day_index = (calendar.date - calendar.date[0]).astype(int)
    clearness = random.beta(4, 1.5, size=day_index[-1] + 1)[day_index]
    clear_sky = np.maximum(1 - distance_from_noon**2, 0) * (0.74 + 0.1 * season)
    return profile.solar_kwp * clear_sky * clearness
