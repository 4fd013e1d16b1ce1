"""Dates and date ranges in normalized text."""

import re
from datetime import date

from tarifaro.bills.extraction.plausibility import build_date
from tarifaro.bills.extraction.text.patterns import get_unanimous

# The first three letters of each month, in Spanish and in Catalan.
MONTH_PREFIXES = (
    "ene|gen",
    "feb",
    "mar",
    "abr",
    "may|mai",
    "jun",
    "jul",
    "ago",
    "sep|set",
    "oct",
    "nov",
    "dic|des",
)
MONTH_NAME = rf"(?:de |d')?(?:{'|'.join(MONTH_PREFIXES)})[a-z]{{0,7}}\.?"
DATE_FORMS = (
    r"\d\d?[/.-]\d\d?[/.-](?:20)?\d\d",
    r"20\d\d[/-]\d\d[/-]\d\d",
    rf"\d\d?[ /-]{MONTH_NAME}[ /-](?:del? )?20\d\d",
)
DATE = rf"(?<!\d)(?:{'|'.join(DATE_FORMS)})(?![\d?])"
DATE_RANGE = rf"(?:del? |desde:? (?:el )?)?({DATE}) ?(?:al?|-|hasta:?(?: el)?) ?({DATE})"
ABBREVIATED_RANGE = (
    rf"\b(?:del |de l')(?P<day>\d\d?)(?: (?P<month>{MONTH_NAME}))? al (?P<end>{DATE})"
)


def parse_date(text: str) -> date | None:
    numbers = [int(digits) for digits in re.findall(r"\d+", text)]
    if re.match(r"\d{4}", text):
        return build_date(*numbers)
    return build_date(2000 + numbers[-1] % 100, find_named_month(text) or numbers[1], numbers[0])


def find_named_month(text: str) -> int | None:
    for index, prefix in enumerate(MONTH_PREFIXES):
        if re.search(rf"\b(?:{prefix})", text):
            return index + 1
    return None


def find_date(label: str, text: str) -> date | None:
    return get_unanimous(map(parse_date, re.findall(rf"(?:{label}):?\s({DATE})", text)))


def list_dates(text: str) -> list[date]:
    return [day for date_text in re.findall(DATE, text) if (day := parse_date(date_text))]


def expand_abbreviated_ranges(text: str) -> str:
    """Complete the start date of a range such as `del 1 al 30 de junio de 2026`."""
    return re.sub(ABBREVIATED_RANGE, expand_range, text)


def expand_range(match: re.Match[str]) -> str:
    end = parse_date(match["end"])
    if end is None:
        return match[0]
    month = find_named_month(match["month"] or "") or end.month
    year = end.year if month <= end.month else end.year - 1
    return f"del {match['day']}/{month}/{year} al {match['end']}"
