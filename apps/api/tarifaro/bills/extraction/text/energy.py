"""Finds the billed kWh, which a bill prints among meter readings that have the same labels."""

import math
import re
from itertools import combinations

from tarifaro.bills.extraction.results import ROUNDING_TOLERANCE_KWH
from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.dates import DATE
from tarifaro.bills.extraction.text.items import (
    group_charges,
    is_one_item,
    names_tariff_period,
    sum_quantities,
)
from tarifaro.bills.extraction.text.patterns import (
    ENERGY_PERIOD_LABELS,
    KWH,
    NUMBER,
    find_number,
    parse_number,
    remove_uncertainty_marks,
)

Split = list[float]

GAP = r"(?:[^\d?]|(?<=p)[123]){0,40}"
P1, P2, P3 = ENERGY_PERIOD_LABELS
CONSUMPTION = r"consumo?(?: en| electricidad)? "
CONSUMPTION_SPLIT_PATTERNS = (
    rf"(?s){CONSUMPTION}{P1}:? {KWH}.{{0,150}}?{P2}:? {KWH}.{{0,150}}?{P3}:? {KWH}",
    rf"consumos\s(?:desagregados\s)?han\ssido{GAP}{KWH}{GAP}{KWH}{GAP}{KWH}",
    rf"consumo \(?kwh\)? ({NUMBER}) ({NUMBER}) ({NUMBER})",
    rf"consumo(?: del periodo| facturado)?:? {KWH} {KWH} {KWH}",
)
# These also match meter readings, so they count only if they add up to the total.
AMBIGUOUS_SPLIT_PATTERNS = (
    rf"{P1}:? {KWH}{GAP}{P2}:? {KWH}{GAP}{P3}:? {KWH}",
    rf"{KWH} {KWH} {KWH}",
)
TOTAL_PATTERN = (
    r"(?:consumo? (?:total|facturado|del periodo|en (?:el|este) periodo)|total consumo)"
    rf":? {KWH}(?! {NUMBER} ?kwh)"
)
# The meter's split can differ slightly from the billed kWh.
SOURCE_TOLERANCE_RATE = 0.05
MAX_SPLITS_PER_PATTERN = 10


def find_energy(text: str, charges: list[Charge]) -> tuple[float | None, Split | None]:
    """Return the total kWh, and its split by tariff period."""
    groups = group_charges(charges, ENERGY_PERIOD_LABELS)
    charged_splits = [[sum_quantities(group) for group in groups]] if groups else []
    # The charges must not confirm themselves.
    other_text = "\n".join(line for line in text.splitlines() if "/kwh" not in line)
    stated_splits = list_splits(CONSUMPTION_SPLIT_PATTERNS, other_text)
    ambiguous_splits = list_splits(AMBIGUOUS_SPLIT_PATTERNS, other_text)
    if rows := find_reading_rows(remove_uncertainty_marks(other_text)):
        is_confirmed = all(map(is_difference_of_readings, rows))
        (stated_splits if is_confirmed else ambiguous_splits).append([row[-1] for row in rows])
    stated_totals = [find_stated_total(other_text), *map(sum, stated_splits)]

    total_kwh = choose_total(
        charged_kwh=sum_quantities(charges) if charges else None,
        is_unambiguous=are_charges_unambiguous(charges),
        stated_totals=[total for total in stated_totals if total is not None],
    )
    if total_kwh is None:
        return None, None
    splits = charged_splits + stated_splits + ambiguous_splits
    matching = (split for split in splits if abs(sum(split) - total_kwh) <= ROUNDING_TOLERANCE_KWH)
    return round(total_kwh, 3), next(matching, None)


def are_charges_unambiguous(charges: list[Charge]) -> bool:
    """Return whether the charges count each kWh once: tolls can bill the same kWh again."""
    if groups := group_charges(charges, ENERGY_PERIOD_LABELS):
        return all(map(is_one_item, groups))
    return is_one_item(charges) and not names_tariff_period(charges)


def choose_total(
    charged_kwh: float | None, is_unambiguous: bool, stated_totals: list[float]
) -> float | None:
    """Return the only figure, or the first that another one confirms."""
    totals = stated_totals if charged_kwh is None else [charged_kwh, *stated_totals]
    for total, other in combinations(totals, 2):
        if math.isclose(
            total, other, rel_tol=SOURCE_TOLERANCE_RATE, abs_tol=ROUNDING_TOLERANCE_KWH
        ):
            return total
    reliable_totals = totals if is_unambiguous else stated_totals
    return reliable_totals[0] if len(reliable_totals) == 1 else None


def find_stated_total(text: str) -> float | None:
    return find_number(TOTAL_PATTERN, text)


def list_splits(patterns: tuple[str, ...], text: str) -> list[Split]:
    return [
        [parse_number(value) for value in values]
        for pattern in patterns
        for values in re.findall(pattern, text)[:MAX_SPLITS_PER_PATTERN]
    ]


def find_reading_rows(text: str) -> list[list[float]]:
    """Read a table with one row per period: two readings first, and the consumption last."""
    rows = []
    for label in ENERGY_PERIOD_LABELS:
        pattern = rf"{label}((?: {NUMBER}(?: ?kwh)?){{3,6}})$"
        match = re.search(pattern, re.sub(f" {DATE}", "", text), re.MULTILINE)
        if not match:
            return []
        rows.append([parse_number(number) for number in re.findall(NUMBER, match[1])])
    return rows


def is_difference_of_readings(row: list[float]) -> bool:
    return abs(abs(row[1] - row[0]) - row[-1]) <= 1
