"""Turns power readings into energy, only over the time that the readings cover."""

import math
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import numpy as np

from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.consumption.readings import HourReading
from tarifaro.pricing.calendar import SECONDS_PER_HOUR
from tarifaro.solar.inverters.protocol import PowerFlows

# Power is interpolated between two readings up to this far apart, and is unknown beyond it.
MAX_READING_INTERVAL = timedelta(minutes=15)
JOULES_PER_KWH = 3_600_000

Sample = tuple[datetime, float | None]


class Segment(NamedTuple):
    """Consecutive known samples without a gap. `instants` are epoch seconds."""

    instants: list[float]
    powers_w: list[float]

    def integrate_kwh(self, start: float, end: float) -> float:
        instants = [start, *(instant for instant in self.instants if start < instant < end), end]
        powers_w = np.interp(instants, self.instants, self.powers_w)
        return float(np.trapezoid(powers_w, instants)) / JOULES_PER_KWH


def split_into_segments(samples: Iterable[Sample]) -> list[Segment]:
    """Split ascending `samples` at each unknown value and each gap."""
    segments: list[Segment] = []
    previous_ts = None
    for ts, power_w in samples:
        if power_w is None:
            previous_ts = None
            continue
        if previous_ts is None or ts - previous_ts > MAX_READING_INTERVAL:
            segments.append(Segment([], []))
        segments[-1].instants.append(ts.timestamp())
        segments[-1].powers_w.append(power_w)
        previous_ts = ts
    return segments


def sum_energy_kwh(samples: Iterable[Sample]) -> float | None:
    """Return None if `samples` cover no time."""
    energies_kwh = [
        segment.integrate_kwh(segment.instants[0], segment.instants[-1])
        for segment in split_into_segments(samples)
        if len(segment.instants) > 1
    ]
    return round(sum(energies_kwh), 3) if energies_kwh else None


def list_covered_hours(readings: list[PowerFlows]) -> list[HourReading]:
    """Net the grid flow, as the meter does, of each hour that one segment covers in full."""
    hours = []
    for segment in split_into_segments((reading.ts, reading.grid_w) for reading in readings):
        first_start = math.ceil(segment.instants[0] / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
        last_end = math.floor(segment.instants[-1] / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
        for start in range(first_start, last_end, SECONDS_PER_HOUR):
            net_kwh = round(segment.integrate_kwh(start, start + SECONDS_PER_HOUR), 3)
            if abs(net_kwh) <= MAX_HOURLY_KWH:
                hour_start = datetime.fromtimestamp(start, UTC)
                hours.append(HourReading(hour_start, max(0.0, net_kwh), max(0.0, -net_kwh)))
    return hours
