"""Finds the header row of a consumption table and the role of each column."""

from dataclasses import dataclass
from enum import Enum, auto

from tarifaro.core.cells import normalize_header
from tarifaro.core.tables.reader import Table

MAX_TITLE_ROW_COUNT = 50


class Column(Enum):
    CUPS = auto()
    DATE = auto()
    HOUR = auto()
    MINUTE = auto()
    TIMESTAMP = auto()
    IMPORT = auto()
    EXPORT = auto()
    METHOD = auto()


# Normalized header names without their unit. To support another portal, add its names here.
HEADER_NAMES = {
    Column.CUPS: {"cups", "codigouniversaldepuntodesuministro"},
    Column.DATE: {"fecha", "data"},
    Column.HOUR: {"hora"},
    Column.MINUTE: {"minuto"},
    Column.TIMESTAMP: {"fechahora"},
    Column.IMPORT: {"consumo", "consum", "ae", "ehcr", "activaentrante"},
    Column.EXPORT: {"generacion", "as", "ehex", "energiavertida", "activasaliente"},
    Column.METHOD: {"metodoobtencion", "metobtencion", "realestimado", "lecturarealestimada"},
}
SUMMARY_HEADER_NAMES = {"valle", "llano", "punta", "mes", "p1", "p2", "p3"}


@dataclass(frozen=True)
class Layout:
    header_index: int
    header: list[str]
    column_indexes: dict[Column, int]
    watt_hour_columns: set[Column]

    def get_cell(self, row: list[str], column: Column) -> str:
        index = self.column_indexes.get(column)
        return row[index] if index is not None and index < len(row) else ""


def find_layout(table: Table) -> Layout | None:
    for header_index, row in enumerate(table[:MAX_TITLE_ROW_COUNT]):
        indexes = {
            column: index
            for index, cell in enumerate(row)
            for column, names in HEADER_NAMES.items()
            if strip_unit(cell) in names
        }
        has_time = Column.TIMESTAMP in indexes or {Column.DATE, Column.HOUR} <= indexes.keys()
        if has_time and Column.IMPORT in indexes:
            watt_hour_columns = {
                column for column, index in indexes.items() if is_in_watt_hours(row[index])
            }
            return Layout(header_index, row, indexes, watt_hour_columns)
    return None


def is_summary(table: Table) -> bool:
    """Tell whether `table` holds totals by day or month instead of hours."""
    for row in table[:MAX_TITLE_ROW_COUNT]:
        names = set(map(strip_unit, row))
        has_dated_totals = names & HEADER_NAMES[Column.DATE] and names & HEADER_NAMES[Column.IMPORT]
        if has_dated_totals or names & SUMMARY_HEADER_NAMES:
            return True
    return False


def strip_unit(header: str) -> str:
    return normalize_header(header).removesuffix("kwh").removesuffix("wh")


def is_in_watt_hours(header: str) -> bool:
    return normalize_header(header) == f"{strip_unit(header)}wh"
