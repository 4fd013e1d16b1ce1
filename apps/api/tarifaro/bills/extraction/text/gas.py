import re
from dataclasses import replace

from tarifaro.bills.extraction.results import BillWarning, ExtractedBill
from tarifaro.bills.extraction.text import charges, items
from tarifaro.bills.extraction.text.credits import calculate_discount_percent
from tarifaro.bills.extraction.text.energy import choose_total, find_stated_total
from tarifaro.bills.extraction.text.patterns import KWH, find_number

TUR_PATTERN = (
    r"(?:contrato|tarifa|producto|ultimo recurso): (?:\S+ )?"
    r"(?:tur[123]?\b|tarifa de ultimo recurso)|mercado: regulado"
)
ANNUAL_KWH_PATTERN = (
    r"consumo (?:acumulado )?(?:anual|(?:del|en el) ultimo ano|(?:de|en) los ultimos 12 meses)"
    rf"(?: ha sido| es)?(?: de)?:? {KWH}"
)


def add_gas_fields(bill: ExtractedBill, text: str, is_combined: bool) -> ExtractedBill:
    energy_charges = [
        charge
        for charge in charges.list_energy_charges(text)
        if not is_combined or re.search(r"\bgas\b", charge.line)
    ]
    if not items.spans_period(energy_charges, bill):
        energy_charges = []
    charged_kwh = items.sum_quantities(energy_charges) if energy_charges else None
    stated_kwh = None if is_combined else find_stated_total(text)
    is_one_item = items.is_one_item(energy_charges)
    bill = replace(
        bill,
        energy_kwh=choose_total(
            charged_kwh, is_one_item, [] if stated_kwh is None else [stated_kwh]
        ),
        annual_gas_kwh=None if is_combined else find_number(ANNUAL_KWH_PATTERN, text),
        is_regulated=bool(re.search(TUR_PATTERN, text)),
    )
    if bill.is_regulated or not is_one_item or bill.energy_kwh != charged_kwh:
        return bill

    price = items.get_latest_charge(energy_charges).price
    fixed_charges = charges.list_fixed_term_charges(text)
    fixed_daily_eur = None
    if items.is_one_item(fixed_charges):
        fixed_daily_eur = items.get_latest_charge(fixed_charges).price
    discount_percent = calculate_discount_percent(text, energy_charges)
    return replace(
        bill,
        energy_price_p1=price,
        energy_price_p2=price,
        energy_price_p3=price,
        fixed_daily_eur=fixed_daily_eur,
        energy_discount_percent=discount_percent or None,
        has_usable_prices=None not in (fixed_daily_eur, discount_percent),
        warnings=bill.warnings + ([BillWarning.PRICE_CHANGED] if len(energy_charges) > 1 else []),
    )
