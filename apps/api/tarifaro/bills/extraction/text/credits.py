"""Finds the lines that reduce a bill: discounts, the social discount and surplus compensation."""

import re
from dataclasses import dataclass

from tarifaro.bills.extraction.text.charges import Charge, parse_energy_charge
from tarifaro.bills.extraction.text.items import sum_amounts
from tarifaro.bills.extraction.text.patterns import (
    AMOUNT,
    DISCOUNT_LABEL,
    NUMBER,
    SERVICE_LABEL,
    SURPLUS_LABEL,
    UNCERTAIN_NUMBER,
    find_number,
    get_unanimous,
    parse_number,
)

LINE_END_AMOUNT = rf"(?P<minus>- ?)?(?P<amount>{AMOUNT}|{UNCERTAIN_NUMBER})(?: eur)?$"
# Advertisements also name discounts and surplus, but in mid-sentence and with no minus sign.
UNSIGNED_CREDIT_START = rf"(?:total )?(?:{DISCOUNT_LABEL}|{SURPLUS_LABEL}|compensaci)"
# A balance, a referral bonus, a running total, or a discount that the prices already include.
NON_TARIFF_CREDIT = r"saldo|bateria virtual|monedero|amigo|acumulad|(?:ya|dto\.?|descuento) incluid"
DISCOUNT_SUMMARY_LABELS = ("descuentos", "total descuentos", "descomptes")


@dataclass(frozen=True)
class Credit:
    line: str
    # Positive. None if text recognition is unsure of it.
    amount_eur: float | None

    @property
    def label(self) -> str:
        return re.split(r"[-\d:(]", self.line)[0].strip()


def list_credits(text: str, label: str) -> list[Credit]:
    found = []
    for line in text.splitlines():
        match = re.search(label, line) and re.search(LINE_END_AMOUNT, line)
        if match and (match["minus"] or re.match(UNSIGNED_CREDIT_START, line)):
            amount_eur = None if "?" in match["amount"] else parse_number(match["amount"])
            found.append(Credit(line, amount_eur))
    return [
        credit
        for credit in found
        if credit.amount_eur != 0 and not re.search(NON_TARIFF_CREDIT, credit.line)
    ]


def find_discount_eur(text: str) -> float | None:
    """Add up the commercial discounts. Return None if one is unreadable."""
    discounts = [
        credit
        for credit in list_credits(text, f"{DISCOUNT_LABEL}|promoci")
        if not re.search(f"bono social|{SERVICE_LABEL}|{SURPLUS_LABEL}", credit.line)
    ]
    summaries = [credit for credit in discounts if credit.label in DISCOUNT_SUMMARY_LABELS]
    # The first page can repeat a line of the itemized page.
    distinct_items = {(credit.label, credit.amount_eur) for credit in summaries[:1] or discounts}
    amounts_eur = [amount_eur for _, amount_eur in distinct_items if amount_eur is not None]
    return sum(amounts_eur) if len(amounts_eur) == len(distinct_items) else None


def calculate_discount_percent(text: str, energy_charges: list[Charge]) -> float | None:
    """Express the discounts as a share of the energy. Return None if either is unknown."""
    discount_eur, energy_eur = find_discount_eur(text), sum_amounts(energy_charges)
    if not discount_eur:
        return discount_eur
    return round(100 * discount_eur / energy_eur, 2) if energy_eur else None


def find_surplus_eur(text: str) -> float | None:
    amounts_eur = (credit.amount_eur for credit in list_credits(text, SURPLUS_LABEL))
    return max(filter(None, amounts_eur), default=None)


def find_surplus_price(text: str) -> float | None:
    lines = (line for line in text.splitlines() if re.search(SURPLUS_LABEL, line))
    return get_unanimous(charge.price for charge in map(parse_energy_charge, lines) if charge)


def list_social_discounts(text: str) -> list[Credit]:
    # Every bill charges for financing the social discount, and can refund part of that charge.
    return [credit for credit in list_credits(text, "bono social") if "financ" not in credit.line]


def find_social_discount_rate(text: str) -> float | None:
    lines = "\n".join(credit.line for credit in list_social_discounts(text))
    percent = find_number(f"({NUMBER}) ?%", lines)
    return percent / 100 if percent else None
