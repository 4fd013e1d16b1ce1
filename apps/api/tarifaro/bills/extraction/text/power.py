import re

from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.items import get_latest_charge
from tarifaro.bills.extraction.text.patterns import KW, NUMBER, get_unanimous, parse_decimal

PowerPair = tuple[float, float]

# Some suppliers name the off-peak power period after the energy period P3.
POWER_PERIOD_LABELS = (r"\b(?:punta|p1|periodo 1)\b", r"\b(?:valle?|p[23]|periodo [23])\b")
# Maximum demand has the same period names as contracted power.
GAP = r"(?:(?!maxim|demand)[^\d?]|(?<=p)[123]){0,50}"
CONTRACTED = r"potenci[ae]s? contrac?tad[ae]s?"
CONTRACTED_POWER_PATTERNS = (
    rf"(?:{CONTRACTED}|potencia punta){GAP}({NUMBER}){GAP}(?:valle?|p[23])\)?:? {KW}",
    rf"{CONTRACTED}:? {KW} {KW}",
    rf"{CONTRACTED} \(kw\):? ({NUMBER}) ({NUMBER})",
)
DEMAND_GAP = r"(?:[^\d?]|(?<=p)[123]){0,70}"
MAX_DEMAND_PATTERN = rf"potencias? maximas? demandadas?{DEMAND_GAP}{KW}{GAP}{KW}"


def find_contracted_power(text: str, groups: list[list[Charge]]) -> PowerPair | None:
    """The contract's section and the latest power charges in `groups` must agree."""
    pairs = [pair for pattern in CONTRACTED_POWER_PATTERNS for pair in list_pairs(pattern, text)]
    if groups:
        p1_charge, p2_charge = map(get_latest_charge, groups)
        pairs.append((p1_charge.quantity, p2_charge.quantity))
    return get_unanimous(pairs)


def find_max_demand(text: str) -> PowerPair | None:
    return get_unanimous(list_pairs(MAX_DEMAND_PATTERN, text))


def list_pairs(pattern: str, text: str) -> list[PowerPair]:
    return [(parse_decimal(p1), parse_decimal(p2)) for p1, p2 in re.findall(pattern, text)]
