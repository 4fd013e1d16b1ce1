"""Combines charge lines into the items of a bill."""

import re
from datetime import date, timedelta

from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.dates import DATE_RANGE, list_dates
from tarifaro.bills.extraction.text.patterns import ENERGY_PERIOD_LABELS

# A line's dates can differ by a day from the bill's.
DATE_TOLERANCE = timedelta(days=1)


def sum_amounts(charges: list[Charge]) -> float:
    return sum(charge.quantity * charge.price * charge.day_count for charge in charges)


def sum_quantities(charges: list[Charge]) -> float:
    return round(sum(charge.quantity for charge in charges), 3)


def calculate_mean_price(charges: list[Charge]) -> float | None:
    quantity = sum_quantities(charges)
    return sum_amounts(charges) / quantity if quantity else None


def group_charges(charges: list[Charge], labels: tuple[str, ...]) -> list[list[Charge]]:
    """Put each charge under the first label in its line. No groups unless all labels are used."""
    groups: list[list[Charge]] = [[] for _ in labels]
    for charge in charges:
        indexes = [index for index, label in enumerate(labels) if re.search(label, charge.line)]
        if not indexes:
            return []
        groups[indexes[0]].append(charge)
    return groups if all(groups) else []


def names_tariff_period(charges: list[Charge]) -> bool:
    return any(re.search("|".join(ENERGY_PERIOD_LABELS), charge.line) for charge in charges)


def have_same_label(charges: list[Charge]) -> bool:
    return len({re.sub("[^a-z]", "", charge.line) for charge in charges}) == 1


def get_latest_charge(charges: list[Charge]) -> Charge:
    """Return the charge with the latest date or, if none has a date, the last one."""
    return sorted(charges, key=lambda charge: max(list_dates(charge.line), default=date.min))[-1]


def is_one_item(charges: list[Charge]) -> bool:
    """Return whether `charges` is one line, or one that a price change splits in dated parts."""
    date_ranges = {match[0] for charge in charges if (match := re.search(DATE_RANGE, charge.line))}
    return len(charges) == 1 or 0 < len(charges) == len(date_ranges)


def spans_period(charges: list[Charge], bill: ExtractedBill) -> bool:
    """False if the dates in `charges` show that the line for a part of the period is missing."""
    dates = [day for charge in charges for day in list_dates(charge.line)]
    if not dates:
        return True
    if bill.period_start is None or bill.period_end is None:
        return False
    return max(min(dates) - bill.period_start, bill.period_end - max(dates)) <= DATE_TOLERANCE
