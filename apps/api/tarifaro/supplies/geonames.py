"""Imports the GeoNames postal code file of Spain: no header, and several rows per postcode."""

import re
from collections import defaultdict
from statistics import median

from tarifaro.core.cells import normalize_decimal
from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.reader import read_tables
from tarifaro.supplies.locations import Location
from tarifaro.supplies.models import (
    POSTCODE_PATTERN,
    SPAIN_LATITUDE_RANGE,
    SPAIN_LONGITUDE_RANGE,
    Postcode,
)

POSTCODE_INDEX = 1
LATITUDE_INDEX = 9
LONGITUDE_INDEX = 10


def import_postcodes(content: bytes) -> int:
    """Store the median point of each postcode. Return the number of postcodes."""
    locations_by_code = defaultdict(list)
    for table in read_tables(content):
        for index, row in enumerate(table):
            if is_data_row(row):
                code, location = parse_row(row, line_number=index + 1)
                locations_by_code[code].append(location)
    if not locations_by_code:
        raise ApplicationError("no_postcodes", "No row has a postcode in column 2.")

    postcodes = [
        Postcode(
            code=code,
            latitude=median(location.latitude for location in locations),
            longitude=median(location.longitude for location in locations),
        )
        for code, locations in locations_by_code.items()
    ]
    Postcode.objects.bulk_create(
        postcodes,
        update_conflicts=True,
        unique_fields=["code"],
        update_fields=["latitude", "longitude"],
    )
    return len(postcodes)


def is_data_row(row: list[str]) -> bool:
    """Exclude empty rows, titles and the readme of the ZIP archive."""
    return len(row) > POSTCODE_INDEX and (row[0] == "ES" or row[POSTCODE_INDEX].isdigit())


def parse_row(row: list[str], line_number: int) -> tuple[str, Location]:
    try:
        # A spreadsheet drops the leading zero.
        code = row[POSTCODE_INDEX].zfill(5)
        if not re.match(POSTCODE_PATTERN, code):
            raise ValueError(f"{code!r} is not a Spanish postcode")
        return code, Location(
            parse_degrees(row[LATITUDE_INDEX], *SPAIN_LATITUDE_RANGE),
            parse_degrees(row[LONGITUDE_INDEX], *SPAIN_LONGITUDE_RANGE),
        )
    except (IndexError, ValueError) as error:
        message = f"Line {line_number}: columns 2, 10 and 11 must hold a postcode and its point"
        raise ApplicationError("invalid_row", f"{message}: {error}.") from error


def parse_degrees(text: str, minimum: int, maximum: int) -> float:
    degrees = float(normalize_decimal(text))
    if not minimum <= degrees <= maximum:
        raise ValueError(f"{text!r} is not between {minimum} and {maximum}")
    return degrees
