"""Parses the cells of a consumption row. Each parser raises ValueError on bad text."""

import re

from tarifaro.core.cells import normalize_decimal

ABSENT_VALUES = {"", "-", "sin dato", "sin datos", "null", "n/a", "na"}
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([., \xa0\u202f]\d{3})+")
TIME_LABEL = re.compile(
    r"(?P<hour>\d\d?)(?:[.,]0+|:(?P<minute>00|15|30|45)(?::00(?:\.0+)?)?)?"
    r"\s*(?:(?P<meridiem>[ap])\.?\s?m\.?)?"
)
HOUR_RANGE = re.compile(r"(?P<start_hour>\d\d?)(?::00)?\s*-\s*\d\d?(?::00)?")
TIME_OF_TIMESTAMP = re.compile(r"(?<=[ Tt])\d\d?:.*")


def parse_energy_kwh(text: str, *, is_watt_hours: bool) -> float | None:
    if text.lower() in ABSENT_VALUES:
        return None
    if not is_watt_hours:
        return float(normalize_decimal(text))
    # Meters count whole watt-hours, so the separator in `1.496` groups thousands.
    digits = re.sub(r"\D", "", text) if GROUPED_INTEGER.fullmatch(text) else text
    return float(normalize_decimal(digits)) / 1000


def parse_minute_of_day(text: str) -> int:
    """Parse `7`, `7:00`, `24:00:00` or `7:00 PM`. A range such as `06:00-07:00` gives its end."""
    if match := HOUR_RANGE.fullmatch(text):
        return (int(match["start_hour"]) + 1) * 60
    match = TIME_LABEL.fullmatch(text.lower())
    if not match:
        raise ValueError(f"{text!r} is not a time label")
    hour = int(match["hour"])
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    return hour * 60 + int(match["minute"] or 0)


def parse_timestamp_minute(text: str) -> int:
    """Parse the time of a timestamp. Spreadsheets omit it at midnight."""
    match = TIME_OF_TIMESTAMP.search(text)
    return parse_minute_of_day(match[0]) if match else 0


def parse_quarter_minute(text: str) -> int:
    minute = int(text or 0)
    if minute not in (0, 15, 30, 45, 60):
        raise ValueError(f"{text!r} is not the minute of a quarter hour")
    return minute % 60
