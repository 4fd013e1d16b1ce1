"""Parses both publishers' opening hours. Text in an unknown format gives no hours."""

import re
from collections import defaultdict
from itertools import groupby

from tarifaro.core.cells import normalize_header
from tarifaro.stations.parsing.values import clean_text
from tarifaro.stations.records import OpeningHours

WEEKDAY_INITIALS = "LMXJVSD"
WEEKDAY_NAMES = ["lunes", "martes", "miercoles", "jueves", "viernes", "sabado", "domingo"]
ALL_DAY = "00:00-24:00"
EMPTY_INTERVAL = "00:00-00:00"
INTERVAL = r"\d\d:\d\d-\d\d:\d\d"
FUEL_RULE = re.compile(rf"([LMXJVSD])(?:-([LMXJVSD]))?:({INTERVAL}(?:y{INTERVAL})*)")
CHARGER_RULE = re.compile(rf"(\w{{5,9}})\(({INTERVAL})\)")


def parse_fuel_hours(text: str) -> list[OpeningHours]:
    """Parse text such as `L-V: 07:00-14:00 y 16:00-20:00; S: 24H`."""
    intervals_by_day: dict[int, list[str]] = defaultdict(list)
    for rule in clean_text(text).replace(" ", "").replace("24H", ALL_DAY).split(";"):
        if not (match := FUEL_RULE.fullmatch(rule)):
            return []
        first_index = WEEKDAY_INITIALS.index(match[1])
        last_index = WEEKDAY_INITIALS.index(match[2] or match[1])
        for offset in range((last_index - first_index) % 7 + 1):
            intervals_by_day[(first_index + offset) % 7].extend(match[3].split("y"))
    return group_weekdays(intervals_by_day)


def parse_charger_hours(text: str) -> list[OpeningHours]:
    """Parse text such as `Martes (08:30 - 17:30) Lunes (00:00 - 23:59)`."""
    intervals_by_day = defaultdict(list)
    for name, interval in CHARGER_RULE.findall(clean_text(text).replace(" ", "")):
        # Operators give EMPTY_INTERVAL for the days that a site is closed.
        if normalize_header(name) in WEEKDAY_NAMES and interval != EMPTY_INTERVAL:
            intervals_by_day[WEEKDAY_NAMES.index(normalize_header(name))].append(interval)
    return group_weekdays(intervals_by_day)


def group_weekdays(intervals_by_day: dict[int, list[str]]) -> list[OpeningHours]:
    """Merge consecutive days with equal intervals. Index 0 of `intervals_by_day` is Monday."""

    def list_intervals(weekday: int) -> list[str]:
        intervals = intervals_by_day.get(weekday - 1, [])
        return sorted({re.sub("-(23:59|00:00)", "-24:00", interval) for interval in intervals})

    groups = ((intervals, list(days)) for intervals, days in groupby(range(1, 8), list_intervals))
    return [OpeningHours(days[0], days[-1], intervals) for intervals, days in groups if intervals]
