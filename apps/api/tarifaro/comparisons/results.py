"""What a comparison returns. Amounts are annual and include taxes, unless named otherwise."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from tarifaro.comparisons.models import MissingData
from tarifaro.tariffs.models import TariffType


class Badge(StrEnum):
    CURRENT = "current"
    SECOND_HOME = "second_home"
    SEASONAL = "seasonal"
    SOLAR = "solar"
    ELECTRIC_VEHICLE = "electric_vehicle"
    SURPLUS_PRICE_UNKNOWN = "surplus_price_unknown"


class ReasonCode(StrEnum):
    LOW_FIXED_COST = "low_fixed_cost"
    OFF_PEAK_USE = "off_peak_use"
    DAYTIME_USE = "daytime_use"
    SURPLUS = "surplus"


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
    covered_days: float
    annual_kwh: float
    is_partial: bool


@dataclass(frozen=True)
class RankedOffer:
    tariff_id: UUID
    name: str
    supplier: str
    logo_url: str | None
    type: TariffType
    annual_eur: float
    saving_eur: float | None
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
    current_annual_eur: float | None = None
    best_saving_eur: float | None = None
    last_month: MonthCost | None = None
    reason: Reason | None = None
    rates_expired_on: date | None = None
    results: list[RankedOffer] = field(default_factory=list)
