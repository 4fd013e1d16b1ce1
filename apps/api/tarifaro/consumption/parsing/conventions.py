"""Resolves what a table's labels mean, which only the table as a whole shows."""

from collections.abc import Iterator
from datetime import date, timedelta

from tarifaro.consumption.labels import MINUTES_PER_DAY
from tarifaro.consumption.parsing.rows import ParsedRow
from tarifaro.consumption.readings import LabelledReading
from tarifaro.core.errors import ApplicationError


def label_readings(rows: list[ParsedRow], *, has_timestamps: bool) -> list[LabelledReading]:
    """Label each row that has a reading with the end of its interval."""
    check_date_order({row.day for row in rows})
    rows = move_midnight_to_previous_day(rows) if has_timestamps else convert_hour_labels(rows)
    # With a minute column, the four quarters of an hour share that hour's label.
    quarter_shift = -45 if any(row.quarter_minute for row in rows) else 0
    return [
        LabelledReading(
            day=row.day,
            end_minute=row.label_minute + row.quarter_minute + quarter_shift,
            import_kwh=row.import_kwh or 0.0,
            export_kwh=row.export_kwh,
            is_estimated=row.is_estimated,
        )
        for row in rows
        if row.import_kwh is not None or row.export_kwh
    ]


def check_date_order(days: set[date]) -> None:
    """Refuse dates that are closer together when read month-first."""
    if not days or any(day.day > 12 for day in days):
        return
    swapped_days = {date(day.year, day.day, day.month) for day in days}
    if max(swapped_days) - min(swapped_days) < max(days) - min(days):
        raise ApplicationError("date_order_ambiguous", "The dates may be month-first.")


def move_midnight_to_previous_day(rows: list[ParsedRow]) -> list[ParsedRow]:
    return [
        row._replace(day=row.day - timedelta(days=1), label_minute=MINUTES_PER_DAY)
        if row.label_minute == 0
        else row
        for row in rows
    ]


def convert_hour_labels(rows: list[ParsedRow]) -> list[ParsedRow]:
    interval_minutes = 15 if any(row.label_minute % 60 for row in rows) else 60
    rows = list(restore_end_of_day_labels(rows, interval_minutes))
    labels = {row.label_minute for row in rows}
    if 0 in labels and not has_end_of_day_label(rows):
        return [row._replace(label_minute=row.label_minute + interval_minutes) for row in rows]
    # i-DE sometimes adds a 00:00 row to a day that is complete without it.
    return [row for row in rows if row.label_minute != 0]


def has_end_of_day_label(rows: list[ParsedRow]) -> bool:
    """Ignore the last Sunday of October, whose hour starts can be numbered 0 to 24."""
    days = {row.day for row in rows if row.label_minute == MINUTES_PER_DAY}
    return any(not (day.month == 10 and day.day > 24 and day.isoweekday() == 7) for day in days)


def restore_end_of_day_labels(rows: list[ParsedRow], interval_minutes: int) -> Iterator[ParsedRow]:
    """A spreadsheet rewrites 24:00 as 0:00, which then follows 23:00 of the same date."""
    previous_label = None
    for row in rows:
        follows_last_label = previous_label == (row.day, MINUTES_PER_DAY - interval_minutes)
        starts_at_zero = rows[0].label_minute == 0
        is_end_of_day = row.label_minute == 0 and follows_last_label and not starts_at_zero
        yield row._replace(label_minute=MINUTES_PER_DAY) if is_end_of_day else row
        previous_label = (row.day, row.label_minute)
