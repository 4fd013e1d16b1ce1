"""Finds whose bill it is, and for which energy."""

import re

from tarifaro.bills.extraction.plausibility import parse_cups
from tarifaro.bills.extraction.results import BillKind
from tarifaro.bills.extraction.text.patterns import get_unanimous, remove_uncertainty_marks
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import POSTCODE_PATTERN

KIND_PATTERNS: dict[BillKind, str] = {
    "electricity": r"2\.0 ?td|potenci[ae]s? (?:contra|punta|factur)|termino (?:de )?potencia",
    "gas": r"hidrocarbur|impto\.? ?hc|\brl\.? ?[123]\b|(?:consumo|energia|fijo) gas\b",
}
CHARGE_PATTERNS: dict[BillKind, str] = {
    "electricity": r"\d ?kw\b|\(kw\)",
    "gas": r"(?:hidrocarbur|impto\.? ?hc|(?:consumo|energia|fijo|total) gas\b).*\d ?(?:kwh|eur)",
}
CUPS_PATTERN = r"\bes ?((?:[\doil] ?){16})([a-z]) ?([a-z])(?: ?([\do])([fprcxyz]))?\b"
# Text recognition confuses these. The check letters validate the correction.
DIGIT_CORRECTIONS = str.maketrans("oil", "011")
GAS_CUPS_PREFIX = "ES02"
ADDRESS_PATTERN = (
    r"(?:direccion|adreca) del? (?:punto de )?su[bm]+inistr\w+:?\s[^\n]{0,100}?\b(\d{5})\b(?!\?)"
)


def list_kinds(text: str) -> list[BillKind]:
    """Return both kinds only for a bill that charges for both: notices mention the other too."""
    kinds = [kind for kind, pattern in KIND_PATTERNS.items() if re.search(pattern, text)]
    charged_kinds = [kind for kind in kinds if re.search(CHARGE_PATTERNS[kind], text)]
    return charged_kinds or kinds[:1]


def declares_unsupported_toll(text: str) -> bool:
    return bool(re.search(r"\b(?:3\.0|6\.1) ?td", text)) and not re.search(r"\b2\.0 ?td", text)


def declares_adjustment(text: str) -> bool:
    pattern = r"^(?:tipo de )?factura:? (?:rectific|anulador|complementari|regularizador)"
    return bool(re.search(pattern, text, re.MULTILINE))


def find_cups(text: str, kind: BillKind | None, is_combined: bool) -> str | None:
    cups_by_base = {}
    for digits, first, second, point_digit, point_letter in re.findall(
        CUPS_PATTERN, remove_uncertainty_marks(text)
    ):
        suffix = point_digit.translate(DIGIT_CORRECTIONS) + point_letter
        cups = parse_cups(f"es{digits.translate(DIGIT_CORRECTIONS)}{first}{second}{suffix}")
        if cups and (not is_combined or cups.startswith(GAS_CUPS_PREFIX) == (kind == "gas")):
            cups_by_base[get_base_cups(cups)] = cups
    return get_unanimous(cups_by_base.values())


def find_postcode(text: str) -> str | None:
    """Read only the supply's address: the postal address may be another home."""
    postcode = get_unanimous(re.findall(ADDRESS_PATTERN, text))
    return postcode if postcode and re.match(POSTCODE_PATTERN, postcode) else None
