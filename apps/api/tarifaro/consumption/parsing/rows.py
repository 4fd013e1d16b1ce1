"""Parses the data rows of a consumption table, keeping each time label as written."""

from collections.abc import Callable
from datetime import date
from functools import cache, partial
from typing import NamedTuple, TypeVar

from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.consumption.parsing import values
from tarifaro.consumption.parsing.layout import Column, Layout
from tarifaro.core.cells import parse_date
from tarifaro.core.errors import ApplicationError

ValueT = TypeVar("ValueT")
MAX_QUOTED_LENGTH = 40


class ParsedRow(NamedTuple):
    day: date
    label_minute: int
    quarter_minute: int
    import_kwh: float | None
    export_kwh: float | None
    is_estimated: bool


class RowParser:
    def __init__(self, layout: Layout) -> None:
        self.layout = layout
        self.has_timestamps = Column.TIMESTAMP in layout.column_indexes
        self.date_column = Column.TIMESTAMP if self.has_timestamps else Column.DATE
        self.time_column = Column.TIMESTAMP if self.has_timestamps else Column.HOUR
        # Dates, labels and values repeat across rows.
        self.parse_date = cache(parse_date)
        self.parse_label = cache(
            values.parse_timestamp_minute if self.has_timestamps else values.parse_minute_of_day
        )
        self.energy_parsers = {
            column: cache(
                partial(values.parse_energy_kwh, is_watt_hours=column in layout.watt_hour_columns)
            )
            for column in (Column.IMPORT, Column.EXPORT)
        }

    def is_data_row(self, row: list[str]) -> bool:
        """Exclude empty rows, notes, repeated headers and totals."""
        cells = [cell for cell in row if cell]
        if len(cells) < 2 or row == self.layout.header or cells[0].lower().startswith("total"):
            return False
        get_cell = self.layout.get_cell
        return bool(get_cell(row, self.date_column) or get_cell(row, self.time_column))

    def parse_row(self, row: list[str], line_number: int) -> ParsedRow:
        def parse_cell(column: Column, parse: Callable[[str], ValueT]) -> ValueT:
            text = self.layout.get_cell(row, column)
            try:
                return parse(text)
            except ValueError as error:
                raise build_cell_error("cell_unreadable", text, line_number) from error

        def parse_energy(column: Column) -> float | None:
            energy_kwh = parse_cell(column, self.energy_parsers[column])
            if energy_kwh is not None and not 0 <= energy_kwh <= MAX_HOURLY_KWH:
                text = self.layout.get_cell(row, column)
                raise build_cell_error("value_implausible", text, line_number)
            return energy_kwh

        # An unquoted decimal comma in a comma-separated file splits a value in two.
        if any(row[len(self.layout.header) :]):
            raise build_cell_error("row_has_extra_cells", row[-1], line_number)
        return ParsedRow(
            day=parse_cell(self.date_column, self.parse_date),
            label_minute=parse_cell(self.time_column, self.parse_label),
            quarter_minute=parse_cell(Column.MINUTE, values.parse_quarter_minute),
            import_kwh=parse_energy(Column.IMPORT),
            export_kwh=parse_energy(Column.EXPORT),
            is_estimated=self.layout.get_cell(row, Column.METHOD).upper().startswith("E"),
        )


def build_cell_error(code: str, text: str, line_number: int) -> ApplicationError:
    value = text[:MAX_QUOTED_LENGTH]
    message = f"Line {line_number}: {code.replace('_', ' ')}: {value!r}. Upload the original file."
    return ApplicationError(code, message, line=line_number, value=value)
