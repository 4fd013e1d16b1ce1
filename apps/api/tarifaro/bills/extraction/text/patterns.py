"""The building blocks of the label patterns, which match normalized text.

Text recognition writes "?" after a number that it is unsure of, and no pattern matches such a
number. It counts only where arithmetic or check letters confirm it.
"""

import re
import unicodedata
from collections.abc import Iterable
from typing import TypeVar

T = TypeVar("T")

MAX_TEXT_LENGTH = 150_000
MAX_LINE_LENGTH = 400
GROUPED_DIGITS = r"[1-9]\d{0,2}(?:\.\d{3}){1,2}"
NUMBER_START, NUMBER_END = r"(?<![\d.,/?p])", r"(?![\d?]|[.,/]\d)"
NUMBER = (
    rf"{NUMBER_START}(?:{GROUPED_DIGITS}(?:,\d{{1,3}})?|\d{{1,7}}(?:[.,]\d{{1,9}})?){NUMBER_END}"
)
AMOUNT = rf"{NUMBER_START}(?:{GROUPED_DIGITS},\d\d|\d{{1,5}}[.,]\d\d){NUMBER_END}(?! ?(?:kw|%))"
UNCERTAIN_NUMBER = r"[\d.,]{0,12}\d\?"
KWH = rf"({NUMBER}) ?kwh"
KW = rf"({NUMBER}) ?kw\b"
DAYS = r"di[ae]s?\b"
DISCOUNT_LABEL = r"descuento|descompte|\bdto\b|bonificaci"
SURPLUS_LABEL = r"(?:energia )?excedent|energia (?:vertida|exportada)|compensacion simplificada"
SERVICE_LABEL = r"servicio|mantenimiento|urgencias|asistencia"
ENERGY_PERIOD_LABELS = (
    r"\b(?:punta|p1|periodo 1)\b",
    r"\b(?:llano|pla|p2|periodo 2)\b",
    r"\b(?:valle?|p3|periodo 3)\b",
)
SYMBOLS = str.maketrans(
    {
        "€": " eur",
        "|": " ",
        "\u00d7": "x",
        "\u2212": "-",
        "\u2013": "-",
        "\u2014": "-",
        "\u2019": "'",
    }
)


def normalize_text(text: str) -> str:
    """Return lower-case ASCII, without dot leaders, repeated spaces or empty lines."""
    decomposed = unicodedata.normalize("NFKD", text[:MAX_TEXT_LENGTH].translate(SYMBOLS))
    lines = decomposed.encode("ascii", "ignore").decode().lower().splitlines()
    compact_lines = (" ".join(re.sub(r"\.{2,}", " ", line).split()) for line in lines)
    return normalize_numbers("\n".join(line[:MAX_LINE_LENGTH] for line in compact_lines if line))


def normalize_numbers(text: str) -> str:
    text = re.sub(r"(?<=[\d?]) ?euros?\b", " eur", text)
    # Accounting software prints the minus sign last.
    text = re.sub(rf"({AMOUNT})-(?= eur|$)", r"-\1", text, flags=re.MULTILINE)
    # In a bill with no decimal comma, `30.125 kWh` is not thirty thousand.
    if re.search(r"\d\.\d\d eur", text) and not re.search(r"\d,\d", text):
        text = re.sub(r"(?<=\d)\.(?=\d{3} ?kwh)", ",", text)
    return text


def remove_uncertainty_marks(text: str) -> str:
    return text.replace("?", "")


def parse_number(text: str) -> float:
    """`2.046` is 2046 and `3,450` is 3.45."""
    if re.fullmatch(rf"-?{GROUPED_DIGITS}(?:,\d+)?", text):
        text = text.replace(".", "")
    return parse_decimal(text)


def parse_decimal(text: str) -> float:
    """For a power or a unit price, which never reaches a thousand: `3.450` is 3.45."""
    return float(re.sub(r"\.(?=.*[.,])", "", text).replace(",", "."))


def get_unanimous(values: Iterable[T]) -> T | None:
    """Return the value on which all of `values` agree, if any."""
    distinct_values = set(values)
    return distinct_values.pop() if len(distinct_values) == 1 else None


def find_number(pattern: str, text: str) -> float | None:
    return get_unanimous(map(parse_number, re.findall(pattern, text, re.MULTILINE)))
