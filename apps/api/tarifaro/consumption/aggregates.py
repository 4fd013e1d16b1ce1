"""Adds up an HourGrid for the charts."""

import math
from dataclasses import dataclass
from datetime import date, datetime
from itertools import pairwise
from typing import Literal
from zoneinfo import ZoneInfo

import numpy as np

from tarifaro.consumption.grid import HourGrid
from tarifaro.pricing.calendar import HOURS_PER_DAY, Period

KWH_DECIMAL_PLACES = 3


@dataclass(frozen=True)
class ConsumptionTotal:
    """`export_kwh` is None if no hour reports it."""

    import_kwh: float
    # Indexed by period.
    period_kwh: list[float]
    export_kwh: float | None
    hour_count: int
    missing_hour_count: int
    estimated_hour_count: int


@dataclass(frozen=True)
class ConsumptionBucket:
    """A day or a month. `hourly_kwh` is the mean of each clock hour, or None without readings."""

    first_day: date
    total: ConsumptionTotal
    hourly_kwh: list[float | None]
    # The clock hours whose readings are mostly estimates.
    estimated_clock_hours: list[int]


@dataclass(frozen=True)
class HourConsumption:
    hour_start: datetime
    period_index: int
    import_kwh: float | None
    export_kwh: float | None
    is_estimated: bool


def sum_hours(grid: HourGrid, hours: slice = np.s_[:]) -> ConsumptionTotal:
    import_kwh, export_kwh = grid.import_kwh[hours], grid.export_kwh[hours]
    period_kwh = np.bincount(grid.calendar.period[hours], np.nan_to_num(import_kwh), len(Period))
    missing_hour_count = int(np.isnan(import_kwh).sum())
    return ConsumptionTotal(
        import_kwh=round(float(period_kwh.sum()), KWH_DECIMAL_PLACES),
        period_kwh=period_kwh.round(KWH_DECIMAL_PLACES).tolist(),
        export_kwh=None if np.isnan(export_kwh).all() else round_kwh(np.nansum(export_kwh)),
        hour_count=len(import_kwh) - missing_hour_count,
        missing_hour_count=missing_hour_count,
        estimated_hour_count=int(grid.is_estimated[hours].sum()),
    )


def list_buckets(grid: HourGrid, unit: Literal["D", "M"]) -> list[ConsumptionBucket]:
    """Group the hours by day (`D`) or by month (`M`)."""
    _, starts = np.unique(grid.calendar.date.astype(f"datetime64[{unit}]"), return_index=True)
    bounds = pairwise([*starts.tolist(), len(grid.hour_starts)])
    return [build_bucket(grid, slice(start, end)) for start, end in bounds]


def build_bucket(grid: HourGrid, hours: slice) -> ConsumptionBucket:
    clock_hour, import_kwh = grid.calendar.clock_hour[hours], grid.import_kwh[hours]
    reading_counts = np.bincount(clock_hour, ~np.isnan(import_kwh), HOURS_PER_DAY)
    estimate_counts = np.bincount(clock_hour, grid.is_estimated[hours], HOURS_PER_DAY)
    sums_kwh = np.bincount(clock_hour, np.nan_to_num(import_kwh), HOURS_PER_DAY)
    means_kwh = sums_kwh / np.where(reading_counts > 0, reading_counts, np.nan)
    return ConsumptionBucket(
        first_day=grid.calendar.date[hours.start].item(),
        total=sum_hours(grid, hours),
        hourly_kwh=[round_kwh(kwh) for kwh in means_kwh.tolist()],
        estimated_clock_hours=np.flatnonzero(estimate_counts > reading_counts / 2).tolist(),
    )


def list_hours(grid: HourGrid, time_zone: ZoneInfo) -> list[HourConsumption]:
    return [
        HourConsumption(
            hour_start=datetime.fromtimestamp(hour_start, time_zone),
            period_index=int(grid.calendar.period[index]),
            import_kwh=round_kwh(grid.import_kwh[index]),
            export_kwh=round_kwh(grid.export_kwh[index]),
            is_estimated=bool(grid.is_estimated[index]),
        )
        for index, hour_start in enumerate(grid.hour_starts.tolist())
    ]


def round_kwh(kwh: float) -> float | None:
    return None if math.isnan(kwh) else round(float(kwh), KWH_DECIMAL_PLACES)
