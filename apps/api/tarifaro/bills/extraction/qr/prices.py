"""Reads a QR code's unit prices, and checks them against its subtotals."""

from tarifaro.bills.extraction.qr.code import QrCode
from tarifaro.bills.extraction.results import (
    MAX_SURCHARGE_RATE,
    BillPrices,
    build_electricity_prices,
)
from tarifaro.pricing.money import DAYS_PER_YEAR

# Fixed prices by period, and one fixed price; both without a monthly fee.
FIXED_CONTRACT_TYPES = ("E0", "F0")
FLEXIBLE_OR_FLAT_LETTERS = ("G", "H")
SUBTOTAL_TOLERANCE_EUR = 0.03
# Covers a leap year and a daily price that is cut to three decimals.
POWER_TOLERANCE_RATE = 0.008


def read_prices(code: QrCode) -> BillPrices:
    is_fixed = code.get_text("tc") in FIXED_CONTRACT_TYPES
    discount_percent = calculate_discount_percent(code) if is_fixed else None
    return build_electricity_prices(
        read_energy_prices(code),
        read_daily_power_prices(code),
        discount_percent,
        is_reliable=has_consistent_power_prices(code),
    )


def read_energy_prices(code: QrCode) -> list[float] | None:
    contract_type = code.get_text("tc")
    # Their prices belong to the supplier's own bands, not to the tariff periods.
    if contract_type.startswith(FLEXIBLE_OR_FLAT_LETTERS):
        return None
    single_price = code.get_number("prE1")
    if single_price and contract_type.startswith(("C", "F")):
        return [code.get_number(key) or single_price for key in ("prE1", "prE2", "prE3")]
    return code.get_period_values("prE", 3)


def read_daily_power_prices(code: QrCode) -> list[float] | None:
    prices = code.get_period_values("prP", 2)
    if prices is None:
        return None
    # Some suppliers print a daily price. Only P1 shows it: an annual P2 can be under 1 EUR.
    days_per_unit = 1 if prices[0] < 1 else DAYS_PER_YEAR
    return [round(price / days_per_unit, 8) for price in prices]


def find_power_day_count(code: QrCode) -> int | None:
    """Return the day count, with or without the start date, that reproduces `impPot`."""
    powers_kw, prices = code.get_period_values("pP", 2), read_daily_power_prices(code)
    subtotal_eur, difference_days = code.get_number("impPot"), code.date_difference_days
    if not (powers_kw and prices and subtotal_eur and difference_days):
        return None
    daily_eur = sum_products(powers_kw, prices)
    error_eur, day_count = min(
        (abs(daily_eur * day_count - subtotal_eur), day_count)
        for day_count in (difference_days, difference_days + 1)
    )
    tolerance_eur = SUBTOTAL_TOLERANCE_EUR + POWER_TOLERANCE_RATE * subtotal_eur
    return day_count if error_eur <= tolerance_eur else None


def has_consistent_power_prices(code: QrCode) -> bool:
    is_checkable = code.get_number("impPot") and not has_price_change(code)
    return not is_checkable or find_power_day_count(code) is not None


def calculate_discount_percent(code: QrCode) -> float | None:
    """Return the discount on energy that reproduces the bill, or None if none does."""
    energy_kwh, prices = code.get_period_values("cfP", 3), read_energy_prices(code)
    if energy_kwh is None or prices is None:
        return None
    gross_eur = sum_products(energy_kwh, prices)
    discount_eur = abs(code.get_number("dto") or 0)
    subtotal_eur = code.get_number("impEner")
    if subtotal_eur and not has_price_change(code):
        # One kWh in each period, since `cfP` is often cut to whole kWh.
        tolerance_eur = SUBTOTAL_TOLERANCE_EUR + sum(prices)
        shortfall_eur = gross_eur - subtotal_eur
        if -shortfall_eur > tolerance_eur + MAX_SURCHARGE_RATE * gross_eur:
            return None
        # With surplus, a shortfall may be the compensation and not a discount.
        if shortfall_eur > tolerance_eur and code.get_number("exc"):
            return None
        # A shortfall equal to `dto` is the same discount, reported twice.
        if min(shortfall_eur, abs(shortfall_eur - discount_eur)) > tolerance_eur:
            discount_eur += shortfall_eur
    if not discount_eur:
        return 0
    return round(100 * discount_eur / gross_eur, 2) if gross_eur > 0 else None


def has_price_change(code: QrCode) -> bool:
    """A bill with two sets of prices carries only one, which cannot reproduce its subtotals."""
    return code.get_text("cambio") == "1"


def sum_products(quantities: list[float], prices: list[float]) -> float:
    return sum(quantity * price for quantity, price in zip(quantities, prices, strict=True))
