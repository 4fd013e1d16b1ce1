"""The parameters of the CNMC's bill QR code. Its URL holds all the data and is never requested."""

import re
from dataclasses import dataclass
from datetime import date
from urllib.parse import parse_qsl

from tarifaro.bills.extraction.plausibility import build_date

URL_PATTERN = re.compile(
    r"(?:https?://)?(?:www\.)?comparador\.cnmc\.gob\.es/[\w/]*\?(?P<query>[^#]*)", re.IGNORECASE
)
# The 2021 version can carry the unit.
NUMBER_PATTERN = re.compile(r"(-?\d{1,9}(?:[.,]\d{1,20})?|-?[.,]\d{1,20}) ?(?:KWH?|EUR|€)?")
DATE_PATTERN = re.compile(r"(\d{4})-(\d\d?)-(\d\d?)")


@dataclass(frozen=True)
class QrCode:
    """Keys and values are upper case. An empty or malformed value reads as absent."""

    parameters: dict[str, str]

    def get_text(self, key: str) -> str:
        return self.parameters.get(key.upper(), "")

    def get_number(self, key: str) -> float | None:
        match = NUMBER_PATTERN.fullmatch(self.get_text(key))
        return float(match[1].replace(",", ".")) if match else None

    def get_date(self, key: str) -> date | None:
        match = DATE_PATTERN.fullmatch(self.get_text(key))
        return build_date(*map(int, match.groups())) if match else None

    def get_period_values(self, prefix: str, period_count: int) -> list[float] | None:
        """Return `{prefix}1` to `{prefix}{period_count}`, or None if any is absent."""
        values = [self.get_number(f"{prefix}{index + 1}") for index in range(period_count)]
        numbers = [value for value in values if value is not None]
        return numbers if len(numbers) == period_count else None

    @property
    def date_difference_days(self) -> int | None:
        start, end = self.get_date("iniF"), self.get_date("finF")
        return (end - start).days if start and end and start < end else None


def parse_qr_code(text: str) -> QrCode | None:
    """Return None if `text` is not the CNMC's URL with a CUPS or a billing period."""
    match = URL_PATTERN.match(text.strip("\ufeff \t\r\n"))
    if not match:
        return None
    pairs = parse_qsl(re.sub("&amp;", "&", match["query"], flags=re.IGNORECASE))
    code = QrCode({key.strip().upper(): value.strip().upper() for key, value in pairs})
    return code if code.get_text("cups") or code.get_text("finF") else None
