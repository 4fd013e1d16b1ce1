"""Derives an electricity tariff from a bill's charges, and checks that it explains the bill."""

import re
from dataclasses import asdict, replace

from tarifaro.bills.extraction.plausibility import MIN_ENERGY_PRICE
from tarifaro.bills.extraction.results import (
    MAX_SURCHARGE_RATE,
    BillWarning,
    ExtractedBill,
    build_electricity_prices,
)
from tarifaro.bills.extraction.text import items
from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.credits import calculate_discount_percent, find_discount_eur
from tarifaro.bills.extraction.text.patterns import (
    AMOUNT,
    ENERGY_PERIOD_LABELS,
    SERVICE_LABEL,
    parse_number,
)
from tarifaro.bills.extraction.text.totals import find_electricity_tax_base

VARIABLE_PRICE_PATTERN = r"indexad[ao]|tarifa plana|precio de (?:mercado|coste)"
FEE_LABEL = r"cuota|quota|suscripcion|(?:costes?|gastos) de gestion|margen"
NON_TARIFF_LABEL = rf"{SERVICE_LABEL}|alquiler|\biva\b|igic|impuesto"
FEE_LINE = rf"^(?:{FEE_LABEL})\b(?!.*(?:{NON_TARIFF_LABEL})).*({AMOUNT})"
# Exceeds the charge that finances the social discount, which is in the tax base too.
MAX_DAILY_FINANCING_EUR = 0.04


def add_prices(
    bill: ExtractedBill, text: str, energy_charges: list[Charge], power_groups: list[list[Charge]]
) -> ExtractedBill:
    if any(charge.price < MIN_ENERGY_PRICE for charge in energy_charges):
        return bill
    energy_groups = group_energy_charges(energy_charges, power_groups)
    has_fee = any(map(parse_number, re.findall(FEE_LINE, text, re.MULTILINE)))
    charged_eur = sum(map(items.sum_amounts, [energy_charges, *power_groups]))
    prices = build_electricity_prices(
        [items.get_latest_charge(group).price for group in energy_groups],
        list_power_prices(power_groups, bill),
        calculate_discount_percent(text, energy_charges),
        is_reliable=not has_fee
        and not re.search(VARIABLE_PRICE_PATTERN, text)
        and matches_tax_base(charged_eur, text, bill),
    )
    warnings = list(bill.warnings)
    if any(len(group) > 1 for group in energy_groups):
        warnings.append(BillWarning.PRICE_CHANGED)
    if has_fee:
        warnings.append(BillWarning.MONTHLY_FEE_UNKNOWN)
    mean_price = items.calculate_mean_price(energy_charges)
    return replace(bill, **asdict(prices), mean_energy_price=mean_price, warnings=warnings)


def group_energy_charges(
    energy_charges: list[Charge], power_groups: list[list[Charge]]
) -> list[list[Charge]]:
    """Return the charges of each tariff period, or no groups for a supplier's own time bands."""
    groups = items.group_charges(energy_charges, ENERGY_PERIOD_LABELS)
    if not groups and not items.names_tariff_period(energy_charges):
        groups = [energy_charges] * len(ENERGY_PERIOD_LABELS)
    # Lines without dates are a price change if they share a label and the power is split too.
    part_count = len(power_groups[0]) if power_groups else 1
    is_known = all(
        items.is_one_item(group) or (items.have_same_label(group) and len(group) == part_count)
        for group in groups
    )
    return groups if is_known else []


def list_power_prices(groups: list[list[Charge]], bill: ExtractedBill) -> list[float]:
    if not all(has_one_price_per_day(group, bill) for group in groups):
        return []
    return [items.get_latest_charge(group).price for group in groups]


def has_one_price_per_day(charges: list[Charge], bill: ExtractedBill) -> bool:
    """A second price for the same days is a toll, which may be added to the first or part of it."""
    day_count = sum(charge.day_count for charge in charges)
    spans_period = abs(day_count - bill.date_difference_days) <= items.DATE_TOLERANCE.days
    has_one_price = len({charge.price for charge in charges}) == 1
    return has_one_price or spans_period or items.is_one_item(charges)


def matches_tax_base(charged_eur: float, text: str, bill: ExtractedBill) -> bool:
    """False if the base of the electricity tax shows a charge or a credit that was not read."""
    base_eur = find_electricity_tax_base(text)
    if base_eur is None:
        return True
    credited_eur = (find_discount_eur(text) or 0) + (bill.surplus_eur or 0)
    financing_eur = MAX_DAILY_FINANCING_EUR * bill.date_difference_days
    tolerance_eur = MAX_SURCHARGE_RATE * charged_eur
    return -credited_eur - tolerance_eur <= base_eur - charged_eur <= financing_eur + tolerance_eur
