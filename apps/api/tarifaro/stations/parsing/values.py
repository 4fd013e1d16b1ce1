"""Cleans the text and the numbers of both publishers' files."""

import math
import re
import unicodedata

from tarifaro.core.cells import normalize_decimal

LOWER_CASE_WORDS = {"de", "del", "dels", "el", "en", "km", "la", "las", "los", "y"}
WORD = re.compile(r"[^\W\d_]+")
VOWEL = re.compile("[AEIOUÁÉÍÓÚÀÈÒ]")
TRAILING_ARTICLE = re.compile(
    r"(.+?)(?:, | \()(El|Els|La|Las|Les|Los|L'|A|As|O|Os|Es|Sa|Ses)\)?", re.IGNORECASE
)


def clean_text(text: str) -> str:
    normalized = unicodedata.normalize("NFC", text).replace("\0", "").replace("\N{EN DASH}", "-")
    return " ".join(normalized.split()).strip(" ,-")


def parse_number(text: str) -> float:
    """Return NaN for anything but a plain decimal, so that it fails every range check."""
    try:
        return float(normalize_decimal(text.strip()))
    except ValueError:
        return math.nan


def convert_upper_case(text: str) -> str:
    """Convert all-capitals `text` to title case. A word without vowels is an acronym: `BP`."""
    return WORD.sub(convert_word, text) if text == text.upper() else text


def convert_word(match: re.Match[str]) -> str:
    word = match[0]
    if match.start() > 0 and word.lower() in LOWER_CASE_WORDS:
        return word.lower()
    return word.capitalize() if VOWEL.search(word) else word


def clean_municipality(text: str) -> str:
    """Move a trailing article to the front: `Coruña (A)` and `Coruña, A` are `A Coruña`."""
    name = clean_text(text)
    if match := TRAILING_ARTICLE.fullmatch(name):
        return f"{match[2].capitalize()} {match[1]}".replace("' ", "'")
    return name
