from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from enum import StrEnum
from typing import Self

import numpy as np

from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.money import MONTHS_PER_YEAR, convert_monthly_to_daily


class TariffType(StrEnum):
    FIXED = "fixed"
    TIME_OF_USE = "tou"
    ADVANCED = "advanced"
    INDEXED = "indexed"
    # PVPC for electricity, TUR for gas.
    REGULATED = "regulated"


class SpecialRule(StrEnum):
    """Which hours of an advanced offer have `special_energy_price`."""

    SCHEDULE = "schedule"
    CHOSEN_HOURS = "chosen_hours"
    CHOSEN_CONSECUTIVE_HOURS = "chosen_consecutive_hours"
    CHOSEN_WEEKDAY = "chosen_weekday"
    TOP_HOURS = "top_hours"


HOURLY_TYPES = (TariffType.INDEXED, TariffType.REGULATED)


# Treated as immutable. `frozen=True` makes constructing a large catalogue slow.
@dataclass(slots=True)
class Offer:
    """A tariff's prices before taxes: energy in EUR/kWh, power in EUR per kW and day."""

    type: str
    energy_price_p1: float = 0.0
    energy_price_p2: float = 0.0
    energy_price_p3: float = 0.0
    power_price_p1: float = 0.0
    power_price_p2: float = 0.0
    index_margin_price: float = 0.0
    energy_discount_percent: float = 0.0
    surcharge_price: float = 0.0
    fixed_monthly_eur: float = 0.0
    fixed_daily_eur: float = 0.0

    is_introductory: bool = False
    intro_month_count: int | None = None
    later_energy_price_p1: float | None = None
    later_energy_price_p2: float | None = None
    later_energy_price_p3: float | None = None

    special_rule: str = ""
    special_energy_price: float = 0.0
    special_hour_count: int = 0
    # A schedule's clock hours, ISO weekdays and months. An empty list means all of them.
    special_hours: list[int] = field(default_factory=list)
    special_weekdays: list[int] = field(default_factory=list)
    special_months: list[int] = field(default_factory=list)

    surplus_price: float | None = None
    has_indexed_surplus: bool = False
    # Subtracted from the market price of indexed surplus.
    surplus_fee_price: float = 0.0
    surplus_cap_excludes_tolls: bool = False
    # The share of the credit above the monthly cap that pays later bills.
    virtual_battery_percent: float = 0.0
    virtual_battery_monthly_eur: float = 0.0

    @property
    def energy_prices(self) -> tuple[float, float, float]:
        return (self.energy_price_p1, self.energy_price_p2, self.energy_price_p3)

    @property
    def later_energy_prices(self) -> tuple[float, float, float]:
        return (
            self.later_energy_price_p1 or self.energy_price_p1,
            self.later_energy_price_p2 or self.energy_price_p2,
            self.later_energy_price_p3 or self.energy_price_p3,
        )

    @property
    def has_intro_price(self) -> bool:
        return (
            self.is_introductory
            or self.intro_month_count is not None
            or self.later_energy_price_p1 is not None
        )

    @property
    def first_year_intro_month_count(self) -> int:
        """An introductory price of unknown length lasts 12 months."""
        if self.intro_month_count is None:
            return MONTHS_PER_YEAR
        return min(self.intro_month_count, MONTHS_PER_YEAR)

    @property
    def daily_fee_eur(self) -> float:
        return self.fixed_daily_eur + convert_monthly_to_daily(self.fixed_monthly_eur)

    @property
    def has_surplus_price(self) -> bool:
        return self.surplus_price is not None or self.has_indexed_surplus

    def advance_one_year(self) -> Self:
        """Return the offer as it stands at the start of its second year."""
        remaining_month_count = max((self.intro_month_count or 0) - MONTHS_PER_YEAR, 0)
        return replace(self, intro_month_count=remaining_month_count)


def build_column(values: Iterable[float]) -> FloatArray:
    """Shape one value per offer as (offer, 1), which broadcasts over billing months."""
    return np.fromiter(values, dtype=np.float64)[:, np.newaxis]


def blend_energy_prices(offers: Sequence[Offer], intro_share: FloatArray) -> FloatArray:
    """Return prices by (period, offer, billing month); `intro_share` of a bill is introductory."""

    def arrange_prices(prices: list[tuple[float, float, float]]) -> FloatArray:
        return np.reshape(prices, (-1, 3)).T[:, :, np.newaxis]

    intro_prices = arrange_prices([offer.energy_prices for offer in offers])
    later_prices = arrange_prices([offer.later_energy_prices for offer in offers])
    return intro_prices * intro_share + later_prices * (1 - intro_share)
