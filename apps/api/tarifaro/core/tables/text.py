"""Reads a table from CSV text, or from the HTML that some portals serve as `.xls`."""

import csv
import html
import io
import re

import charset_normalizer

from tarifaro.core.tables.limits import check_dimensions

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t|"
HEADER_SEARCH_LENGTH = 8192
HTML_ROW_START = re.compile(r"<tr\b[^<>]*>", re.IGNORECASE)
HTML_CELL_START = re.compile(r"<t[dh]\b[^<>]*>", re.IGNORECASE)
HTML_TAG = re.compile(r"<[^<>]*>")


def read_text_table(content: bytes) -> list[list[str]]:
    text = str(charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best())
    return read_html_table(text) if text.lstrip().startswith("<") else read_csv_table(text)


def read_csv_table(text: str) -> list[list[str]]:
    check_dimensions(max(text.count("\n"), text.count("\r")) - 1)
    rows = csv.reader(
        io.StringIO(text, newline=""), delimiter=find_delimiter(text), skipinitialspace=True
    )
    return [[cell.strip() for cell in row] for row in rows]


def find_delimiter(text: str) -> str:
    """Choose the delimiter that yields the most header names; data rows have decimal commas."""
    lines = text[:HEADER_SEARCH_LENGTH].splitlines()

    def count_names(delimiter: str) -> int:
        name_start = re.compile(rf"{re.escape(delimiter)}[\s\"]*[^\W\d]")
        return max((len(name_start.findall(line)) for line in lines), default=0)

    return max(DELIMITERS, key=count_names)


def read_html_table(text: str) -> list[list[str]]:
    rows = HTML_ROW_START.split(text)[1:]
    check_dimensions(len(rows))
    return [
        [html.unescape(HTML_TAG.sub("", cell)).strip() for cell in HTML_CELL_START.split(row)[1:]]
        for row in rows
    ]
