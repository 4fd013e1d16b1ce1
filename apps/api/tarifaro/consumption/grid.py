"""Lays readings over every hour of a date range, so that the missing hours show."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DateRange
from tarifaro.consumption.selectors import load_hourly_series
from tarifaro.pricing.arrays import BoolArray, FloatArray, IntArray
from tarifaro.pricing.calendar import SECONDS_PER_HOUR, HourCalendar, classify_hours
from tarifaro.supplies.models import Supply


@dataclass(frozen=True)
class HourGrid:
    """Consecutive hours. An energy is NaN where it is unknown."""

    hour_starts: IntArray
    calendar: HourCalendar
    import_kwh: FloatArray
    export_kwh: FloatArray
    # By the distributor, or from a bill.
    is_estimated: BoolArray
    is_from_inverter: BoolArray

    @property
    def is_measured(self) -> BoolArray:
        return ~np.isnan(self.import_kwh) & ~self.is_estimated


def load_hour_grid(supply: Supply, days: DateRange, sources: Sequence[Source]) -> HourGrid:
    start, end = days.get_instants(supply.zone.time_zone)
    series = load_hourly_series(supply, start, end, sources)
    hour_starts = np.arange(int(start.timestamp()), int(end.timestamp()), SECONDS_PER_HOUR)
    indexes = (series.hour_starts - hour_starts[0]) // SECONDS_PER_HOUR

    import_kwh, export_kwh = np.full((2, len(hour_starts)), np.nan)
    import_kwh[indexes], export_kwh[indexes] = series.import_kwh, series.export_kwh
    estimated_starts = supply.hours.filter(
        hour_start__gte=start, hour_start__lt=end, source=Source.METER, is_estimated=True
    ).values_list("hour_start", flat=True)
    is_estimated = np.isin(hour_starts, [int(instant.timestamp()) for instant in estimated_starts])
    is_estimated[indexes] |= series.sources == Source.BILL.value
    is_from_inverter = np.zeros_like(is_estimated)
    is_from_inverter[indexes] = series.sources == Source.INVERTER.value
    calendar = classify_hours(hour_starts, supply.zone)
    return HourGrid(hour_starts, calendar, import_kwh, export_kwh, is_estimated, is_from_inverter)
