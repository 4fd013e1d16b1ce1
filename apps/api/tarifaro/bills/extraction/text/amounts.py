"""Finds the amounts in euros that stand beside a label."""

import math
import re

from tarifaro.bills.extraction.results import BillKind
from tarifaro.bills.extraction.text.charges import Charge
from tarifaro.bills.extraction.text.items import sum_amounts
from tarifaro.bills.extraction.text.patterns import (
    AMOUNT,
    NUMBER,
    UNCERTAIN_NUMBER,
    find_number,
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
AMOUNT_DUE_LABEL = "total a pagar"
CREDIT_PATTERN = r"saldo|wallet|monedero|bateria virtual|octopus"
COMBINED_TOTAL_LABELS = {"electricity": "total electricidad", "gas": "total gas"}
LINE_END_AMOUNT = rf"({AMOUNT}|{UNCERTAIN_NUMBER})(?: eur)?$"


def find_total(text: str, kind: BillKind | None, is_combined: bool) -> float | None:
    for label in list_total_labels(text, kind, is_combined):
        if re.search(rf"{label}:?\s-?(?:{AMOUNT}|{UNCERTAIN_NUMBER})", text, re.MULTILINE):
            return find_number(rf"{label}:?\s(-?{AMOUNT})", text)
    return None


def list_total_labels(text: str, kind: BillKind | None, is_combined: bool) -> tuple[str, ...]:
    if kind and is_combined:
        return (COMBINED_TOTAL_LABELS[kind],)
    return TOTAL_LABELS if re.search(CREDIT_PATTERN, text) else (*TOTAL_LABELS, AMOUNT_DUE_LABEL)


def calculate_discount_percent(text: str, energy_charges: list[Charge]) -> float | None:
    """Express the bill's discounts as a share of its energy. None if one is unreadable."""
    pattern = rf"(?:descuento|descompte|\bdto\b)(?!.*bono social).*?{LINE_END_AMOUNT}"
    amount_texts = set(re.findall(pattern, text, re.MULTILINE))
    if not amount_texts:
        return 0
    energy_eur = sum_amounts(energy_charges)
    if any("?" in amount for amount in amount_texts) or not energy_eur:
        return None
    *smaller_eur, largest_eur = sorted(map(parse_number, amount_texts))
    # The summary repeats the sum of the itemized discounts.
    is_summary = math.isclose(sum(smaller_eur), largest_eur, abs_tol=0.011)
    return round(100 * (largest_eur + (0 if is_summary else sum(smaller_eur))) / energy_eur, 2)


def find_surplus_eur(text: str) -> float | None:
    amounts = re.findall(rf"excedent.*?({AMOUNT})(?: eur)?$", text, re.MULTILINE)
    return max(map(parse_number, amounts), default=None)


def find_social_discount_line(text: str) -> str | None:
    # Every bill charges for financing the social discount, so the name alone shows nothing.
    pattern = rf"descuento (?:por |del? )?bono social.*{LINE_END_AMOUNT}"
    match = re.search(pattern, text, re.MULTILINE)
    return match[0] if match else None


def find_rate(line: str) -> float | None:
    percent = find_number(f"({NUMBER}) ?%", line)
    return percent / 100 if percent else None
