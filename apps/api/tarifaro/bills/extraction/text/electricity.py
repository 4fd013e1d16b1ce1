import re
from dataclasses import replace

from tarifaro.bills.extraction.results import (
    ExtractedBill,
)
from tarifaro.bills.extraction.text import charges, items, power
from tarifaro.bills.extraction.text.credits import (
    find_social_discount_rate,
    find_surplus_eur,
    find_surplus_price,
    list_social_discounts,
)
from tarifaro.bills.extraction.text.energy import find_energy
from tarifaro.bills.extraction.text.prices import add_prices

# Free-market bills mention PVPC in their legal notices, so the word alone shows nothing.
PVPC_PATTERN = (
    r"(?:contrato|tarifa|producto): (?:\S+ )?(?:pvpc|precio voluntario)"
    r"|mercado: regulado|margen de comercializacion fijo"
)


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
    has_social_discount = bool(list_social_discounts(text))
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
        surplus_eur=find_surplus_eur(text),
        surplus_price=find_surplus_price(text),
        has_social_discount=has_social_discount or None,
        social_discount_rate=find_social_discount_rate(text),
    )
    # A PVPC bill's unit prices are only the tolls and charges.
    if has_social_discount or re.search(PVPC_PATTERN, text):
        return replace(bill, is_regulated=True)
    return add_prices(bill, text, energy_charges, power_groups)
