from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from django.db.models import Max, Min
from numpy.typing import NDArray

from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DAY, DateRange
from tarifaro.core.series import load_series
from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.supplies.models import Supply


@dataclass(frozen=True)
class HourlySeries:
    """Ascending epoch seconds and their values. `export_kwh` is NaN where it is unknown."""

    hour_starts: IntArray
    import_kwh: FloatArray
    export_kwh: FloatArray
    sources: NDArray[np.str_]


def get_newest_hour_start(supply: Supply, sources: Sequence[Source]) -> datetime | None:
    hour_starts = supply.hours.filter(source__in=sources).values_list("hour_start", flat=True)
    return hour_starts.order_by("-hour_start").first()


def get_reading_days(supply: Supply, sources: Sequence[Source]) -> DateRange | None:
    """Return the days from the oldest reading through the newest, or None without readings."""
    rows = supply.hours.filter(source__in=sources)
    oldest, newest = rows.aggregate(Min("hour_start"), Max("hour_start")).values()
    if oldest is None:
        return None
    time_zone = supply.zone.time_zone
    return DateRange(oldest.astimezone(time_zone).date(), newest.astimezone(time_zone).date() + DAY)


def load_hourly_series(
    supply: Supply, start: datetime, end: datetime, sources: Sequence[Source]
) -> HourlySeries:
    """Read the hours in [start, end). Each comes from the first of `sources` that has it."""
    rows = supply.hours.filter(hour_start__gte=start, hour_start__lt=end)
    parts = []
    for source in sources:
        hour_starts, values = load_series(rows.filter(source=source), ["import_kwh", "export_kwh"])
        parts.append((hour_starts, *values, np.full(len(hour_starts), source.value)))
    columns = [np.concatenate(column_parts) for column_parts in zip(*parts, strict=True)]
    _, first_indexes = np.unique(columns[0], return_index=True)
    return HourlySeries(*(column[first_indexes] for column in columns))
