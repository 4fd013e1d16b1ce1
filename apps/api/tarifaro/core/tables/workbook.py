"""Reads the sheets of an Excel workbook as tables of text."""

import io
import re
from datetime import timedelta
from zipfile import ZipFile

from python_calamine import CalamineWorkbook

from tarifaro.core.tables.limits import check_dimensions

CELL_COLUMN = re.compile(rb"\sr\s*=\s*[\"']([A-Za-z]{1,9})\d")
CELL_ROW = re.compile(rb"\sr\s*=\s*[\"'][A-Za-z]*(\d{1,12})")


def check_xlsx_dimensions(archive: ZipFile) -> None:
    """Refuse a far-away cell before calamine allocates the whole rectangle that reaches it."""
    for member in archive.infolist():
        xml = archive.read(member)
        check_dimensions(
            row_count=max(map(int, set(CELL_ROW.findall(xml))), default=0),
            column_count=max(map(parse_column_letters, set(CELL_COLUMN.findall(xml))), default=1),
        )


def parse_column_letters(letters: bytes) -> int:
    column_number = 0
    for letter in letters.upper():
        column_number = column_number * 26 + letter - ord("A") + 1
    return column_number


def read_workbook(content: bytes) -> list[list[list[str]]]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets = (
        workbook.get_sheet_by_name(name, load_merged_cells=False) for name in workbook.sheet_names
    )
    return [
        [[format_cell(cell) for cell in row] for row in sheet.to_python(skip_empty_area=False)]
        for sheet in sheets
    ]


def format_cell(cell: object) -> str:
    if isinstance(cell, float):
        return f"{cell:.12g}"
    if isinstance(cell, timedelta):
        hours, minutes = divmod(round(cell.total_seconds() / 60), 60)
        return f"{hours}:{minutes:02}"
    return str(cell).strip()
