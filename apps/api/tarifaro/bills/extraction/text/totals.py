"""Finds the bill's total and the base of its electricity tax."""

import re

from tarifaro.bills.extraction.results import BillKind
from tarifaro.bills.extraction.text.patterns import (
    AMOUNT,
    UNCERTAIN_NUMBER,
    find_number,
    get_unanimous,
    parse_number,
)

# In order of preference. "Importe total" is absent because it can exclude VAT.
TOTAL_LABELS = (
    r"total importe? (?:de la )?factura",
    r"total (?:de la )?factura",
    r"importe? (?:total )?(?:de la )?factura",
    r"^total",
    r"total tarifa justa",
)
# The amount due is the bill's total only if no credit balance pays part of it.
AMOUNT_DUE_LABEL = "(?:total|importe?) a pagar"
BALANCE_PATTERN = r"saldo|wallet|monedero|bateria virtual|octopus"
COMBINED_TOTAL_LABELS = {"electricity": "total electricidad", "gas": "total gas"}
LABEL_SUFFIX = r"(?: \((?:iva|impuestos) incluidos?\))?:?\s(?:eur )?"
TOTAL_BEFORE_TAX = rf"^total:? {AMOUNT}(?: eur)?\n(?=(?:iva|igic|ipsi|impuestos)\b(?! incl))"
ELECTRICITY_TAX_LINE = r"(?:impuesto|impost|impto)\b.{0,25}electric.*%.*"


def find_total(text: str, kind: BillKind | None, is_combined: bool) -> float | None:
    text = re.sub(TOTAL_BEFORE_TAX, "", text, flags=re.MULTILINE)
    for label in list_total_labels(text, kind, is_combined):
        if re.search(f"{label}{LABEL_SUFFIX}-?(?:{AMOUNT}|{UNCERTAIN_NUMBER})", text, re.MULTILINE):
            return find_number(f"{label}{LABEL_SUFFIX}(-?{AMOUNT})", text)
    return None


def list_total_labels(text: str, kind: BillKind | None, is_combined: bool) -> tuple[str, ...]:
    if kind and is_combined:
        return (COMBINED_TOTAL_LABELS[kind],)
    return TOTAL_LABELS if re.search(BALANCE_PATTERN, text) else (*TOTAL_LABELS, AMOUNT_DUE_LABEL)


def find_electricity_tax_base(text: str) -> float | None:
    """Read the larger amount of a tax line that prints both the base and the tax."""
    bases_eur = []
    for line in re.findall(ELECTRICITY_TAX_LINE, text):
        amounts_eur = [parse_number(amount) for amount in re.findall(AMOUNT, line)]
        if len(amounts_eur) == 2:
            bases_eur.append(max(amounts_eur))
    return get_unanimous(bases_eur)
