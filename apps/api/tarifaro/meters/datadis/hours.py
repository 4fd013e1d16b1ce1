"""Parses the rows of a Datadis consumption response."""

import logging
from collections import defaultdict
from zoneinfo import ZoneInfo

from tarifaro.consumption.labels import convert_to_hours
from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.consumption.parsing.values import parse_minute_of_day
from tarifaro.consumption.readings import HourReading, LabelledReading
from tarifaro.core.cells import parse_date
from tarifaro.core.errors import ApplicationError
from tarifaro.meters.datadis.parsing import Row

logger = logging.getLogger(__name__)


def parse_hours(rows: list[Row], time_zone: ZoneInfo) -> list[HourReading]:
    """Return netted hours in order. A day with conflicting rows is left out, as a gap."""
    readings_by_day = defaultdict(list)
    for reading in filter(None, map(parse_reading, rows)):
        readings_by_day[reading.day].append(reading)
    hours = []
    for day in sorted(readings_by_day):
        try:
            hours += convert_to_hours(readings_by_day[day], time_zone)
        except ApplicationError as error:
            logger.warning("Skipped a day of Datadis readings: %s", error)
    return hours


def parse_reading(row: Row) -> LabelledReading | None:
    import_kwh = parse_energy_kwh(row.get("consumptionKWh"))
    end_minute = parse_minute_of_day(row["time"])
    # i-DE sometimes adds a 00:00 row to a day that is complete without it.
    if import_kwh is None or end_minute == 0:
        return None
    return LabelledReading(
        day=parse_date(row["date"]),
        end_minute=end_minute,
        import_kwh=import_kwh,
        export_kwh=parse_energy_kwh(row.get("surplusEnergyKWh")),
        is_estimated=row.get("obtainMethod") == "Estimada",
    )


def parse_energy_kwh(value: float | str | None) -> float | None:
    """Return None for an absent or implausible `value`."""
    if value is None or value == "" or not 0 <= float(value) <= MAX_HOURLY_KWH:
        return None
    return float(value)
