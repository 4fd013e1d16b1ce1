import re
from dataclasses import asdict, replace

from tarifaro.bills.extraction.results import (
    BillPrices,
    BillWarning,
    ExtractedBill,
    build_electricity_prices,
)
from tarifaro.bills.extraction.text import amounts, charges, items, power
from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.energy import find_energy
from tarifaro.bills.extraction.text.patterns import ENERGY_PERIOD_LABELS, get_unanimous

# Free-market bills mention PVPC in their legal notices, so the word alone shows nothing.
PVPC_PATTERN = r"(?:contrato|tarifa): (?:\S+ )?pvpc|margen de comercializacion fijo"
VARIABLE_PRICE_PATTERN = r"indexad[ao]|tarifa plana|precio de (?:mercado|coste)"


def add_electricity_fields(bill: ExtractedBill, text: str) -> ExtractedBill:
    energy_charges = [
        charge
        for charge in charges.list_energy_charges(text)
        if not re.search(r"\bgas\b", charge.line)
    ]
    if not items.spans_period(energy_charges, bill):
        energy_charges = []
    power_groups = items.group_charges(charges.list_power_charges(text), power.POWER_PERIOD_LABELS)
    energy_kwh, split = find_energy(text, energy_charges)
    if energy_kwh != items.sum_quantities(energy_charges):
        energy_charges = []
    p1_kwh, p2_kwh, p3_kwh = split or (None, None, None)
    power_p1_kw, power_p2_kw = power.find_contracted_power(text, power_groups) or (None, None)
    demand_p1_kw, demand_p2_kw = power.find_max_demand(text) or (None, None)
    discount_line = amounts.find_social_discount_line(text)
    bill = replace(
        bill,
        energy_kwh=energy_kwh,
        energy_p1_kwh=p1_kwh,
        energy_p2_kwh=p2_kwh,
        energy_p3_kwh=p3_kwh,
        power_p1_kw=power_p1_kw,
        power_p2_kw=power_p2_kw,
        max_demand_p1_kw=demand_p1_kw,
        max_demand_p2_kw=demand_p2_kw,
        surplus_eur=amounts.find_surplus_eur(text),
        surplus_price=find_surplus_price(text),
        has_social_discount=True if discount_line else None,
        social_discount_rate=amounts.find_rate(discount_line or ""),
    )
    # A PVPC bill's unit prices are only the tolls and charges.
    if discount_line or re.search(PVPC_PATTERN, text):
        return replace(bill, is_regulated=True)

    energy_groups = group_energy_charges(energy_charges, power_groups)
    has_price_change = any(len(group) > 1 for group in energy_groups or [])
    return replace(
        bill,
        **asdict(read_prices(text, energy_charges, energy_groups, power_groups)),
        mean_energy_price=items.calculate_mean_price(energy_charges),
        warnings=bill.warnings + ([BillWarning.PRICE_CHANGED] if has_price_change else []),
    )


def group_energy_charges(
    energy_charges: list[Charge], power_groups: list[list[Charge]] | None
) -> list[list[Charge]] | None:
    """Return the charges of each tariff period, or None for a supplier's own time bands."""
    groups = items.group_charges(energy_charges, ENERGY_PERIOD_LABELS)
    if groups is None:
        any_period = "|".join(ENERGY_PERIOD_LABELS)
        if any(re.search(any_period, charge.line) for charge in energy_charges):
            return None
        groups = [energy_charges] * len(ENERGY_PERIOD_LABELS)
    # A price change splits the power lines too, which time bands do not.
    part_count = len(power_groups[0]) if power_groups else 1
    is_known = all(items.is_one_item(group) or len(group) == part_count for group in groups)
    return groups if is_known else None


def read_prices(
    text: str,
    energy_charges: list[Charge],
    energy_groups: list[list[Charge]] | None,
    power_groups: list[list[Charge]] | None,
) -> BillPrices:
    return build_electricity_prices(
        list_latest_prices(energy_groups),
        list_latest_prices(power_groups),
        amounts.calculate_discount_percent(text, energy_charges),
        is_reliable=not re.search(VARIABLE_PRICE_PATTERN, text),
    )


def list_latest_prices(groups: list[list[Charge]] | None) -> list[float]:
    return [group[-1].price for group in groups or []]


def find_surplus_price(text: str) -> float | None:
    lines = (line for line in text.splitlines() if "excedent" in line)
    return get_unanimous(
        charge.price for charge in map(charges.parse_energy_charge, lines) if charge
    )
