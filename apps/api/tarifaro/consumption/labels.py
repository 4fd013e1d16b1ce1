"""Converts readings labelled in local time to UTC hours, clock-change days included."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tarifaro.consumption.readings import HourReading, LabelledReading
from tarifaro.core.errors import ApplicationError
from tarifaro.pricing.calendar import get_day_start

MINUTE = timedelta(minutes=1)
MINUTES_PER_DAY = 1440
KWH_DECIMAL_PLACES = 6


def convert_to_hours(readings: Sequence[LabelledReading], time_zone: ZoneInfo) -> list[HourReading]:
    """Return netted hours in order. An hour that lacks one of its quarters is left out."""
    interval_minutes = 15 if any(reading.end_minute % 60 for reading in readings) else 60
    readings_by_day = defaultdict(list)
    for reading in readings:
        readings_by_day[reading.day].append(reading)
    return [
        hour
        for day in sorted(readings_by_day)
        for hour in convert_day(readings_by_day[day], interval_minutes, time_zone)
    ]


def convert_day(
    readings: list[LabelledReading], interval_minutes: int, time_zone: ZoneInfo
) -> Iterator[HourReading]:
    day = readings[0].day
    day_start = get_day_start(day, time_zone)
    day_minutes = (get_day_start(day + timedelta(days=1), time_zone) - day_start) // MINUTE
    if day_minutes == MINUTES_PER_DAY:
        offsets = [reading.end_minute - interval_minutes for reading in readings]
    else:
        readings = sorted(drop_repeated_copies(readings), key=lambda reading: reading.end_minute)
        offsets = get_clock_change_offsets(
            [reading.end_minute - interval_minutes for reading in readings],
            all_offsets=range(0, day_minutes, interval_minutes),
            change_offset=(datetime.combine(day, time(1), UTC) - day_start) // MINUTE,
        )

    readings_by_hour: dict[int, dict[int, LabelledReading]] = defaultdict(dict)
    for offset, reading in zip(offsets, readings, strict=True):
        first_reading = readings_by_hour[offset // 60].setdefault(offset, reading)
        if first_reading != reading or not 0 <= offset < day_minutes:
            raise ApplicationError(
                "readings_conflict",
                f"{day} has a conflicting or nonexistent interval at minute {reading.end_minute}.",
                date=f"{day:%d/%m/%Y}",
            )
    for hour_index, intervals in sorted(readings_by_hour.items()):
        if len(intervals) * interval_minutes == 60:
            yield net_hour(day_start + timedelta(hours=hour_index), list(intervals.values()))


def drop_repeated_copies(readings: list[LabelledReading]) -> list[LabelledReading]:
    """Reduce a day listed several times to one copy, keeping its legitimately repeated hour."""
    counts = Counter(readings)
    copy_count = min(counts.values())
    return [reading for reading, count in counts.items() for _ in range(count // copy_count)]


def get_clock_change_offsets(
    starts: list[int], all_offsets: range, change_offset: int
) -> list[int]:
    """Map sorted labelled start minutes to minutes elapsed since local midnight."""
    # Portals label these days in three ways, but a complete day needs no labels.
    if len(starts) == len(all_offsets):
        return list(all_offsets)

    shift = all_offsets.stop - MINUTES_PER_DAY
    # The clock minute at which the skipped or repeated hour starts.
    change_start = change_offset - max(shift, 0)
    labels_skipped_hour = shift < 0 and {change_start - 60, change_start} <= set(starts)
    are_ordinals = labels_skipped_hour or starts[-1] >= MINUTES_PER_DAY
    if are_ordinals:
        return starts

    counts = Counter(starts)
    offsets = []
    for index, start in enumerate(starts):
        is_near_change = change_start - 60 <= start < change_start + 60
        if shift > 0 and is_near_change and counts[start] == 2:
            is_after_change = index > 0 and starts[index - 1] == start
        else:
            is_after_change = start >= change_start
        offsets.append(start + shift if is_after_change else start)
    return offsets


def net_hour(hour_start: datetime, intervals: list[LabelledReading]) -> HourReading:
    """Import and export are netted within each hour (RD 244/2019, article 3)."""
    exports = [reading.export_kwh for reading in intervals if reading.export_kwh is not None]
    import_kwh = sum(reading.import_kwh for reading in intervals)
    net_kwh = round(import_kwh - sum(exports), KWH_DECIMAL_PLACES)
    return HourReading(
        hour_start=hour_start,
        import_kwh=max(0.0, net_kwh),
        export_kwh=max(0.0, -net_kwh) if exports else None,
        is_estimated=any(reading.is_estimated for reading in intervals),
    )
