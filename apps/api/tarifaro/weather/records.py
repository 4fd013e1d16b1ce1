"""Decodes a weather file into records with AEMET's keys."""

import json
from typing import Any

import charset_normalizer

from tarifaro.core.cells import normalize_header
from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.limits import check_size
from tarifaro.core.tables.reader import read_tables

Record = dict[str, Any]

# AEMET declares one charset and sends either.
ENCODINGS = ["utf_8", "utf_16", "iso8859_15"]
KEYS_BY_HEADER = {
    "stationid": "indicativo",
    "date": "fecha",
    "meantemperaturec": "tmed",
    "mintemperaturec": "tmin",
    "maxtemperaturec": "tmax",
}
REQUIRED_TABLE_KEYS = {"indicativo", "fecha", "tmed"}


def read_weather_records(content: bytes) -> list[Record]:
    """Read an AEMET JSON array, or a table of daily temperatures."""
    check_size(len(content))
    text = str(charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best())
    if not text.lstrip().startswith(("[", "{")):
        return read_table_records(content)
    try:
        document = json.loads(text)
    except (RecursionError, ValueError) as error:
        raise ApplicationError("file_unreadable", f"Invalid JSON: {error}") from error
    if isinstance(document, dict) and "estado" not in document:
        raise ApplicationError("file_unreadable", "The JSON is an object, not AEMET's array.")
    if isinstance(document, dict):
        status = f"estado {document.get('estado')}: {document.get('descripcion')}"
        message = f"The file is an AEMET status ({status}), not the array at its `datos` URL."
        raise ApplicationError("weather_status", message)
    return document


def read_table_records(content: bytes) -> list[Record]:
    rows = (row for table in read_tables(content) for row in table if any(row))
    # The generator resumes after the header, so title rows are skipped.
    for header in rows:
        keys = [KEYS_BY_HEADER.get(name, name) for name in map(normalize_header, header)]
        if REQUIRED_TABLE_KEYS.issubset(keys):
            return [build_record(keys, row) for row in rows if row != header]
    message = "Not JSON, and no header has station_id, date and mean_temperature_c."
    raise ApplicationError("header_not_found", message)


def build_record(keys: list[str], row: list[str]) -> Record:
    # An unquoted decimal comma in a comma-separated file splits a value in two.
    if any(row[len(keys) :]):
        raise ApplicationError("invalid_row", f"Row {row[:2]} has more cells than columns.")
    return dict(zip(keys, row, strict=False))
