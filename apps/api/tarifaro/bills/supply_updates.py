"""The changes to a supply that one of its bills suggests."""

import math
from dataclasses import replace
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from tarifaro.bills.extraction.plausibility import PRICE_RANGES
from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.pricing.offers import TariffType
from tarifaro.pricing.social_discount import DiscountCategory
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import RateCode, Tariff
from tarifaro.tariffs.rates import load_rates
from tarifaro.tariffs.selectors import list_catalogue
from tarifaro.tariffs.typed_prices import TypedPrices

Changes = dict[str, Any]
PRICE_TOLERANCE_EUR = 1e-5
DISCOUNT_RATE_TOLERANCE = 0.02


class SupplyUpdate(StrEnum):
    POWER = "power"
    TARIFF = "tariff"
    SOCIAL_DISCOUNT = "social_discount"
    ANNUAL_GAS_KWH = "annual_gas_kwh"


def list_supply_updates(
    supply: Supply, bill: ExtractedBill, today: date
) -> dict[SupplyUpdate, Changes]:
    """Return the `changes` of `update_supply` for each way in which `bill` differs."""
    updates = {
        SupplyUpdate.POWER: get_power_changes(supply, bill),
        SupplyUpdate.TARIFF: get_tariff_changes(supply, bill, today),
        SupplyUpdate.SOCIAL_DISCOUNT: get_social_discount_changes(supply, bill, today),
        SupplyUpdate.ANNUAL_GAS_KWH: get_annual_gas_changes(supply, bill),
    }
    return {update: changes for update, changes in updates.items() if changes}


def get_power_changes(supply: Supply, bill: ExtractedBill) -> Changes:
    if bill.power_p1_kw is None or bill.power_p2_kw is None:
        return {}
    p1_kw, p2_kw = round(Decimal(bill.power_p1_kw), 3), round(Decimal(bill.power_p2_kw), 3)
    is_same = (supply.power_p1_kw, supply.power_p2_kw) == (p1_kw, p2_kw)
    return {} if is_same else {"power_p1_kw": p1_kw, "power_p2_kw": p2_kw}


def get_annual_gas_changes(supply: Supply, bill: ExtractedBill) -> Changes:
    annual_kwh = round(bill.annual_gas_kwh or 0)
    return {} if annual_kwh in (0, supply.annual_gas_kwh) else {"annual_gas_kwh": annual_kwh}


def get_tariff_changes(supply: Supply, bill: ExtractedBill, today: date) -> Changes:
    tariff = supply.current_tariff
    if regulated_tariff_id := find_regulated_tariff_id(bill, today):
        is_same = tariff and tariff.type == TariffType.REGULATED
        return {} if is_same else {"current_tariff_id": regulated_tariff_id}
    if not bill.has_usable_prices or (tariff and has_same_prices(tariff, bill)):
        return {}
    return {"current_prices": build_typed_prices(bill, tariff)}


def has_same_prices(tariff: Tariff, bill: ExtractedBill) -> bool:
    names = [*PRICE_RANGES, *(["surplus_price"] if bill.surplus_price else [])]
    return all(
        math.isclose(
            getattr(tariff, name) or 0, getattr(bill, name) or 0, abs_tol=PRICE_TOLERANCE_EUR
        )
        for name in names
    )


def build_typed_prices(bill: ExtractedBill, previous: Tariff | None) -> TypedPrices:
    values: Changes = {name: Decimal(str(getattr(bill, name) or 0)) for name in PRICE_RANGES}
    prices = TypedPrices(**values)
    # The user typed these, and a bill does not give them.
    if previous and previous.owner_id:
        prices = replace(
            prices,
            surplus_price=previous.surplus_price,
            virtual_battery_percent=previous.virtual_battery_percent,
            fixed_monthly_eur=Decimal(0) if bill.fixed_daily_eur else previous.fixed_monthly_eur,
        )
    if bill.surplus_price is not None:
        prices = replace(prices, surplus_price=Decimal(str(bill.surplus_price)))
    return prices


def get_social_discount_changes(supply: Supply, bill: ExtractedBill, today: date) -> Changes:
    if bill.has_social_discount is False and supply.social_discount:
        return {"social_discount": ""}
    category = find_discount_category(bill)
    if category in (None, supply.social_discount):
        return {}
    return {"social_discount": category, **get_tariff_changes(supply, bill, today)}


def find_discount_category(bill: ExtractedBill) -> DiscountCategory | None:
    """Return the stated category, or the lowest one that explains the discount's amount."""
    if bill.social_discount or not (bill.social_discount_rate and bill.period_end):
        return bill.social_discount
    vulnerable_rate = load_rates(bill.period_end).get(RateCode.SOCIAL_DISCOUNT_VULNERABLE)
    if vulnerable_rate is None:
        return None
    if bill.social_discount_rate > vulnerable_rate.value + DISCOUNT_RATE_TOLERANCE:
        return DiscountCategory.SEVERELY_VULNERABLE
    return DiscountCategory.VULNERABLE


def find_regulated_tariff_id(bill: ExtractedBill, today: date) -> UUID | None:
    if not (bill.is_regulated and bill.kind):
        return None
    tariffs = list_catalogue(bill.kind, today).filter(type=TariffType.REGULATED)
    return tariffs.values_list("id", flat=True).first()
