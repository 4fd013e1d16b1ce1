"""The 2.0TD period calendar (Circular CNMC 3/2020, article 7)."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from enum import IntEnum
from zoneinfo import ZoneInfo

import numpy as np

from tarifaro.pricing.arrays import BoolArray, DateArray, IntArray
from tarifaro.pricing.zones import Zone

SECONDS_PER_HOUR = 3600
HOURS_PER_DAY = 24
SECONDS_PER_DAY = HOURS_PER_DAY * SECONDS_PER_HOUR
OFF_PEAK_END_HOUR = 8
EPOCH_WEEKDAY = 3
SATURDAY = 5
# As month * 100 + day. Movable and regional holidays, Good Friday included, are working days.
HOLIDAYS = (101, 106, 501, 815, 1012, 1101, 1206, 1208, 1225)


class Period(IntEnum):
    P1 = 0
    P2 = 1
    P3 = 2


@dataclass(frozen=True)
class HourCalendar:
    """The local calendar fields of each hour. `weekday` 0 is Monday; `month` 1 is January."""

    date: DateArray
    month: IntArray
    weekday: IntArray
    clock_hour: IntArray
    is_working_day: BoolArray
    period: IntArray


def classify_hours(hour_starts: IntArray, zone: Zone) -> HourCalendar:
    """Classify hours given as epoch seconds."""
    local_seconds = hour_starts + get_utc_offsets(hour_starts, zone.time_zone)
    epoch_day, second_of_day = np.divmod(local_seconds, SECONDS_PER_DAY)
    date = epoch_day.astype("datetime64[D]")
    month_start = date.astype("datetime64[M]")
    month = month_start.astype(np.int64) % 12 + 1
    day_of_month = (date - month_start).astype(np.int64) + 1
    weekday = (epoch_day + EPOCH_WEEKDAY) % 7
    clock_hour = second_of_day // SECONDS_PER_HOUR

    is_working_day = (weekday < SATURDAY) & ~np.isin(month * 100 + day_of_month, HOLIDAYS)
    period = np.where(np.isin(clock_hour, zone.peak_clock_hours), Period.P1, Period.P2)
    period[~is_working_day | (clock_hour < OFF_PEAK_END_HOUR)] = Period.P3
    return HourCalendar(date, month, weekday, clock_hour, is_working_day, period)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return local midnight in UTC, in which adding hours is safe across a clock change."""
    return datetime.combine(day, time(), time_zone).astimezone(UTC)


def get_utc_offsets(instants: IntArray, time_zone: ZoneInfo) -> IntArray:
    # Spanish clocks change only at 01:00 UTC, so one lookup serves the 24 hours from then.
    lookup_instants, lookup_index = np.unique(
        instants - (instants - SECONDS_PER_HOUR) % SECONDS_PER_DAY, return_inverse=True
    )
    offsets = [
        datetime.fromtimestamp(instant, time_zone).utcoffset()
        for instant in lookup_instants.tolist()
    ]
    return np.array(offsets, dtype="timedelta64[s]").astype(np.int64)[lookup_index]
