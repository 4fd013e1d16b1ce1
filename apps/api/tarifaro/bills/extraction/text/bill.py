"""Reads a bill from its text layer or from recognized text."""

from dataclasses import asdict, replace

from tarifaro.bills.extraction.plausibility import discard_implausible_values
from tarifaro.bills.extraction.results import BillWarning, ExtractedBill
from tarifaro.bills.extraction.suppliers import find_supplier_in_text
from tarifaro.bills.extraction.text import identity
from tarifaro.bills.extraction.text.dates import find_date
from tarifaro.bills.extraction.text.electricity import add_electricity_fields
from tarifaro.bills.extraction.text.gas import add_gas_fields
from tarifaro.bills.extraction.text.patterns import normalize_text
from tarifaro.bills.extraction.text.period import find_period
from tarifaro.bills.extraction.text.totals import find_total

CONTRACT_END_LABEL = r"(?:fin|final|finalizacion|vencimiento) (?:del? )?contrato(?: de suministro)?"
PENALTY_END_LABEL = (
    r"permanencia:? (?:si,? )?hasta(?: el)?|(?:fin|final) (?:de )?(?:la )?permanencia"
)


def read_text_bill(raw_text: str, preferred_kind: str | None = None) -> ExtractedBill:
    """`preferred_kind` selects the part to read of a bill for both electricity and gas."""
    text = normalize_text(raw_text)
    if identity.declares_unsupported_toll(text):
        return ExtractedBill(warnings=[BillWarning.TOLL_UNSUPPORTED])

    kinds = identity.list_kinds(text)
    kind = min(kinds, key=lambda kind: kind != preferred_kind, default=None)
    is_combined = len(kinds) > 1
    cups = identity.find_cups(text, kind, is_combined)
    # Another invoice, such as one for water, also has a period and a total.
    if kind is None and cups is None:
        return ExtractedBill()

    bill = ExtractedBill(
        **asdict(find_period(text, kind, is_combined)),
        kind=kind,
        cups=cups,
        postcode=identity.find_postcode(text),
        supplier_name=find_supplier_in_text(text),
        total_eur=find_total(text, kind, is_combined),
        contract_end=find_date(CONTRACT_END_LABEL, text),
        penalty_end=find_date(PENALTY_END_LABEL, text),
        is_adjustment=identity.declares_adjustment(text),
        warnings=[BillWarning.COMBINED_BILL] if is_combined else [],
    )
    if kind == "gas":
        bill = add_gas_fields(bill, text, is_combined)
    else:
        bill = add_electricity_fields(bill, text)
    # The discount of a combined bill may belong to either energy.
    if is_combined and bill.energy_discount_percent:
        bill = replace(bill, energy_discount_percent=None, has_usable_prices=False)
    return discard_implausible_values(bill)
