"""Reads the hours of one supply from a file downloaded from a distributor or Datadis."""

import re
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tarifaro.consumption.labels import convert_to_hours
from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.consumption.parsing.conventions import label_readings
from tarifaro.consumption.parsing.layout import Column, Layout, find_layout, is_summary
from tarifaro.consumption.parsing.rows import RowParser
from tarifaro.consumption.readings import HourReading
from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.reader import Table, read_tables
from tarifaro.supplies.cups import get_base_cups

CUPS_PATTERN = re.compile(r"ES\d{16}[A-Z]{2}")
EARLIEST_HOUR_START = datetime(2010, 1, 1, tzinfo=UTC)


def parse_consumption_file(
    content: bytes, *, cups: str, time_zone: ZoneInfo, now: datetime
) -> list[HourReading]:
    """Return at least one hour, in order, or raise ApplicationError."""
    hours: dict[datetime, HourReading] = {}
    other_cups: set[str] = set()
    for table, layout in find_hourly_tables(read_tables(content)):
        row_indexes = group_row_indexes_by_cups(table, layout, default_cups=get_base_cups(cups))
        own_indexes = row_indexes.pop(get_base_cups(cups), [])
        other_cups.update(row_indexes)
        for hour in parse_table(table, layout, own_indexes, time_zone):
            # An archive can hold the same hours twice, once without the export column.
            if hour.export_kwh is not None or hour.hour_start not in hours:
                hours[hour.hour_start] = hour

    if not hours and other_cups:
        found_cups = min(other_cups)
        message = f"The file belongs to CUPS {found_cups}; import it into that supply."
        raise ApplicationError("cups_mismatch", message, cups=found_cups)
    if not hours:
        raise ApplicationError("no_readings", "The file has a header but no complete hour.")
    for hour in hours.values():
        check_hour(hour, time_zone, now)
    return sorted(hours.values())


def find_hourly_tables(tables: list[Table]) -> list[tuple[Table, Layout]]:
    if hourly_tables := [(table, layout) for table in tables if (layout := find_layout(table))]:
        return hourly_tables
    if any(map(is_summary, tables)):
        message = "The file is a monthly or daily summary; download the hourly consumption."
        raise ApplicationError("monthly_summary", message)
    raise ApplicationError("columns_not_found", "No header has a date, an hour and a consumption.")


def group_row_indexes_by_cups(
    table: Table, layout: Layout, default_cups: str
) -> dict[str, list[int]]:
    """A row belongs to the CUPS in its own cell, else to the one in the title rows."""
    title = "".join(cell for row in table[: layout.header_index] for cell in row)
    table_cups = find_cups(title) or default_cups
    row_indexes: dict[str, list[int]] = {}
    for index in range(layout.header_index + 1, len(table)):
        row_cups = find_cups(layout.get_cell(table[index], Column.CUPS)) or table_cups
        row_indexes.setdefault(row_cups, []).append(index)
    return row_indexes


def find_cups(text: str) -> str | None:
    match = CUPS_PATTERN.search(text.replace(" ", "").upper())
    return match[0] if match else None


def parse_table(
    table: Table, layout: Layout, row_indexes: list[int], time_zone: ZoneInfo
) -> list[HourReading]:
    parser = RowParser(layout)
    rows = [
        parser.parse_row(table[index], line_number=index + 1)
        for index in row_indexes
        if parser.is_data_row(table[index])
    ]
    return convert_to_hours(label_readings(rows, has_timestamps=parser.has_timestamps), time_zone)


def check_hour(hour: HourReading, time_zone: ZoneInfo, now: datetime) -> None:
    if not EARLIEST_HOUR_START <= hour.hour_start < now:
        code = "date_implausible"
    elif max(hour.import_kwh, hour.export_kwh or 0) > MAX_HOURLY_KWH:
        code = "hour_implausible"
    else:
        return
    local_start = hour.hour_start.astimezone(time_zone)
    message = f"The date or the energy of hour {local_start.isoformat()} is implausible."
    raise ApplicationError(code, message, date=f"{local_start:%d/%m/%Y}")
