from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from tarifaro.pricing.arrays import FloatArray, Values
from tarifaro.pricing.money import round_to_cents


class LineCode(StrEnum):
    POWER_P1 = "power_p1"
    POWER_P2 = "power_p2"
    POWER_MARGIN = "power_margin"
    GAS_FIXED_TERM = "gas_fixed_term"
    ENERGY = "energy"
    ENERGY_P1 = "energy_p1"
    ENERGY_P2 = "energy_p2"
    ENERGY_P3 = "energy_p3"
    ENERGY_SPECIAL = "energy_special"
    ENERGY_HOURLY = "energy_hourly"
    SURCHARGE = "surcharge"
    ENERGY_DISCOUNT = "energy_discount"
    SURPLUS = "surplus"
    SURPLUS_ABOVE_CAP = "surplus_above_cap"
    SOCIAL_FINANCING = "social_financing"
    SOCIAL_DISCOUNT = "social_discount"
    ELECTRICITY_TAX = "electricity_tax"
    HYDROCARBON_TAX = "hydrocarbon_tax"
    METER_RENTAL = "meter_rental"
    SUPPLIER_FEE = "supplier_fee"
    VIRTUAL_BATTERY_FEE = "virtual_battery_fee"
    VIRTUAL_BATTERY = "virtual_battery"
    VAT = "vat"
    IGIC = "igic"
    IPSI = "ipsi"


class Unit(StrEnum):
    """The unit of a line's quantity. With EUR, the unit price is a rate."""

    KWH = "kwh"
    KW_DAY = "kw_day"
    DAY = "day"
    EUR = "eur"


@dataclass(frozen=True)
class Line:
    """A bill line. Without a unit, `quantity` is the amount in euros. A credit is negative."""

    code: LineCode
    quantity: Values
    unit: Unit | None = None
    unit_price: Values = 1.0

    @cached_property
    def amount_eur(self) -> FloatArray:
        return round_to_cents(self.quantity * self.unit_price)


def sum_lines(lines: Iterable[Line]) -> FloatArray:
    return round_to_cents(sum(line.amount_eur for line in lines))
