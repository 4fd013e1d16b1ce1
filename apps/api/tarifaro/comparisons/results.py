"""What a comparison returns. Amounts are annual and include taxes, unless named otherwise."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from tarifaro.comparisons.models import MissingData
from tarifaro.pricing.gas import GasBand
from tarifaro.pricing.offers import TariffType


class Badge(StrEnum):
    CURRENT = "current"
    SECOND_HOME = "second_home"
    SEASONAL = "seasonal"
    SOLAR = "solar"
    ELECTRIC_VEHICLE = "electric_vehicle"
    SURPLUS_PRICE_UNKNOWN = "surplus_price_unknown"
    VIRTUAL_BATTERY = "virtual_battery"
    LOSES_SOCIAL_DISCOUNT = "loses_social_discount"
    INTRO_PRICE = "intro_price"
    MINIMUM_TERM = "minimum_term"
    NEW_CUSTOMERS_ONLY = "new_customers_only"
    PROMOTION = "promotion"


class ReasonCode(StrEnum):
    LOW_FIXED_COST = "low_fixed_cost"
    OFF_PEAK_USE = "off_peak_use"
    DAYTIME_USE = "daytime_use"
    SURPLUS = "surplus"
    MARKET_PRICE = "market_price"
    SPECIAL_HOURS = "special_hours"
    LOW_GAS_PRICE = "low_gas_price"


@dataclass(frozen=True)
class Reason:
    """Why the best offer suits the home. `percent` is the share that `code` refers to."""

    code: ReasonCode
    percent: int


@dataclass(frozen=True)
class Window:
    """The consumption that was priced. `start` and `end` are inclusive local dates."""

    start: date
    end: date
    hour_count: int
    # How many of `hour_count` come from bills and not from the meter.
    estimated_hour_count: int
    covered_days: float
    annual_kwh: float
    is_partial: bool


@dataclass(frozen=True)
class GasYear:
    annual_kwh: float
    gas_toll_band: GasBand
    is_from_bills: bool


@dataclass(frozen=True)
class UnpricedOffer:
    tariff_id: UUID
    name: str
    supplier: str
    reason: Literal["market_prices_missing"]


# Treated as immutable. `frozen=True` makes ranking a large catalogue slow.
@dataclass
class RankedOffer:
    """Only an hourly-priced offer has `recent_*`: the market level of the last 90 days."""

    tariff_id: UUID
    name: str
    supplier: str
    logo_url: str | None
    type: TariffType
    annual_eur: float
    saving_eur: float | None
    recent_annual_eur: float | None
    recent_saving_eur: float | None
    fixed_eur: float
    energy_eur: float
    surplus_eur: float
    badges: list[Badge]


@dataclass(frozen=True)
class MonthCost:
    month: date
    total_eur: float


@dataclass(frozen=True)
class ComparisonResult:
    supply_id: UUID
    run_at: datetime
    missing_data: MissingData | None
    window: Window | None = None
    gas_year: GasYear | None = None
    current_annual_eur: float | None = None
    best_saving_eur: float | None = None
    last_month: MonthCost | None = None
    reason: Reason | None = None
    rates_expired_on: date | None = None
    # The last day on which leaving the current contract is penalized, if that is still ahead.
    penalty_end: date | None = None
    results: list[RankedOffer] = field(default_factory=list)
    unpriced_offers: list[UnpricedOffer] = field(default_factory=list)
