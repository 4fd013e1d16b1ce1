"""Parses the text of table cells as spreadsheets and people spell it."""

import re
import unicodedata
from datetime import date

MONTH_ABBREVIATIONS = {
    abbreviation: index + 1
    for language in (
        "ene feb mar abr may jun jul ago sep oct nov dic",
        "jan feb mar apr may jun jul aug sep oct nov dec",
    )
    for index, abbreviation in enumerate(language.split())
}
DATE_SEPARATOR = r"(?:[-/.]|\s+(?:de\s+)?)"
YEAR_FIRST_DATE = re.compile(r"(?P<year>(?:19|20)\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)")
COMPACT_DATE = re.compile(r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)")
DAY_FIRST_DATE = re.compile(
    rf"(?P<day>\d\d?){DATE_SEPARATOR}(?P<month>\d\d?|[a-z]{{3,10}})"
    rf"{DATE_SEPARATOR}(?P<year>(?:19|20)?\d\d)"
)
TRUE_VALUES = {"true", "verdadero", "yes", "sí", "si", "1"}
FALSE_VALUES = {"false", "falso", "no", "0"}
TIME_SUFFIX = re.compile(r"[ t]\d\d?:\d\d.*")
DECIMAL = re.compile(r"[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d\d?)?", re.IGNORECASE | re.ASCII)


def normalize_header(text: str) -> str:
    """Reduce a header to lower-case ASCII letters and digits: `Consumo (Wh)` is `consumowh`."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


def normalize_decimal(text: str) -> str:
    """Return `text` with a decimal point. Raise ValueError if it is not a plain decimal."""
    if not DECIMAL.fullmatch(text):
        raise ValueError(f"{text!r} is not a decimal number")
    return text.replace(",", ".")


def parse_integer(text: str) -> int:
    """Refuse `4.000`, which is 4 or 4000 depending on the locale."""
    if not (match := re.fullmatch(r"(\d+)(?:[.,]00?)?", text)):
        raise ValueError(f"{text!r} is not an integer without separators")
    return int(match[1])


def parse_boolean(text: str) -> bool:
    if text.lower() not in TRUE_VALUES | FALSE_VALUES:
        raise ValueError(f"{text!r} is neither true nor false")
    return text.lower() in TRUE_VALUES


def parse_date(text: str) -> date:
    """Parse a year-first or day-first date, ignoring any time. Raise ValueError otherwise."""
    date_text = TIME_SUFFIX.sub("", text.lower()).strip()
    for pattern in (YEAR_FIRST_DATE, DAY_FIRST_DATE, COMPACT_DATE):
        if match := pattern.fullmatch(date_text):
            year = int(match["year"])
            month = MONTH_ABBREVIATIONS.get(match["month"][:3]) or int(match["month"])
            return date(year + 2000 if year < 100 else year, month, int(match["day"]))
    raise ValueError(f"{text!r} is not a date")
