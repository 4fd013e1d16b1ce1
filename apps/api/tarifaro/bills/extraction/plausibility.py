"""Blanks the values that no household bill can have."""

from dataclasses import replace
from datetime import date
from typing import Any

from stdnum.es import cups as stdnum_cups

from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.models import MAX_ENERGY_KWH, MAX_TOTAL_EUR
from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.pricing.gas import MAX_ANNUAL_GAS_KWH
from tarifaro.supplies.models import MAX_POWER_KW, MIN_POWER_KW
from tarifaro.tariffs.models import tariff_constraints as limits
from tarifaro.tariffs.serializers import MIN_DAILY_POWER_PRICE_P1

YEARS = range(2010, 2100)
# A lower price is a toll without the cost of the energy.
MIN_ENERGY_PRICE = 0.02
ENERGY_PRICE_RANGE = (MIN_ENERGY_PRICE, limits.MAX_ENERGY_PRICE)
ENERGY_RANGE_KWH = (-MAX_ENERGY_KWH, MAX_ENERGY_KWH)
# A larger discount is a one-off credit, not a term of the tariff.
MAX_DISCOUNT_PERCENT = 50

PRICE_RANGES: dict[str, tuple[Any, Any]] = {
    "energy_price_p1": ENERGY_PRICE_RANGE,
    "energy_price_p2": ENERGY_PRICE_RANGE,
    "energy_price_p3": ENERGY_PRICE_RANGE,
    "power_price_p1": (MIN_DAILY_POWER_PRICE_P1, limits.MAX_DAILY_POWER_PRICE),
    "power_price_p2": (0, limits.MAX_DAILY_POWER_PRICE),
    "fixed_daily_eur": (0, limits.MAX_DAILY_FEE_EUR),
    "energy_discount_percent": (0, MAX_DISCOUNT_PERCENT),
}
RANGES: dict[str, tuple[Any, Any]] = PRICE_RANGES | {
    "total_eur": (-MAX_TOTAL_EUR, MAX_TOTAL_EUR),
    "energy_kwh": ENERGY_RANGE_KWH,
    "energy_p1_kwh": ENERGY_RANGE_KWH,
    "energy_p2_kwh": ENERGY_RANGE_KWH,
    "energy_p3_kwh": ENERGY_RANGE_KWH,
    "mean_energy_price": ENERGY_PRICE_RANGE,
    "annual_gas_kwh": (1, MAX_ANNUAL_GAS_KWH),
    "power_p1_kw": (MIN_POWER_KW, MAX_POWER_KW),
    "power_p2_kw": (MIN_POWER_KW, MAX_POWER_KW),
    # Suppliers print 0 for an unknown demand.
    "max_demand_p1_kw": (0.001, MAX_HOURLY_KWH),
    "max_demand_p2_kw": (0.001, MAX_HOURLY_KWH),
    "surplus_eur": (0.01, MAX_TOTAL_EUR),
    "surplus_price": (0, limits.MAX_ENERGY_PRICE),
}


def discard_implausible_values(bill: ExtractedBill) -> ExtractedBill:
    changes: dict[str, Any] = dict.fromkeys(list_fields_out_of_range(bill))
    if changes.keys() & PRICE_RANGES.keys():
        changes["has_usable_prices"] = False
    if bill.period_start and bill.period_end and bill.period_end < bill.period_start:
        changes |= {"period_start": None, "period_end": None}
    return replace(bill, **changes)


def list_fields_out_of_range(bill: ExtractedBill) -> list[str]:
    return [
        name
        for name, (minimum, maximum) in RANGES.items()
        if (value := getattr(bill, name)) is not None and not minimum <= value <= maximum
    ]


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day) if year in YEARS else None
    except ValueError:
        return None


def parse_cups(text: str) -> str | None:
    return stdnum_cups.compact(text) if stdnum_cups.is_valid(text) else None
