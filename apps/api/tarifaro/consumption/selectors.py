from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

import numpy as np
from django.db.models import Max, Min
from numpy.typing import NDArray

from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DAY, DateRange
from tarifaro.core.series import load_series
from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.calendar import SECONDS_PER_HOUR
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
    """Read [start, end), both on the hour. Each hour comes from the first source that has it."""
    missing_starts = np.arange(int(start.timestamp()), int(end.timestamp()), SECONDS_PER_HOUR)
    parts = []
    for source in sources:
        rows = supply.hours.filter(source=source, hour_start__gte=start, hour_start__lt=end)
        hour_starts, values = load_series(rows, ["import_kwh", "export_kwh"])
        parts.append((hour_starts, *values, np.full(len(hour_starts), source.value)))
        missing_starts = missing_starts[~np.isin(missing_starts, hour_starts, assume_unique=True)]
        if len(missing_starts) == 0:
            break
        # The next source is read only over the span that is still missing.
        start = datetime.fromtimestamp(missing_starts[0], UTC)
        end = datetime.fromtimestamp(missing_starts[-1] + SECONDS_PER_HOUR, UTC)
    columns = [np.concatenate(column_parts) for column_parts in zip(*parts, strict=True)]
    _, first_indexes = np.unique(columns[0], return_index=True)
    return HourlySeries(*(column[first_indexes] for column in columns))
