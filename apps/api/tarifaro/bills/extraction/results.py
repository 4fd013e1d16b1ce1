"""What a QR code or a bill's text yields. None is a value that was not read reliably."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Literal

from tarifaro.pricing.social_discount import DiscountCategory

BillKind = Literal["electricity", "gas"]
# Bills cut each of the three tariff periods to whole kWh.
ROUNDING_TOLERANCE_KWH = 3
# Some suppliers' subtotals include small charges that the unit prices leave out.
MAX_SURCHARGE_RATE = 0.03


class BillWarning(StrEnum):
    QR_UNRECOGNIZED = "qr_unrecognized"
    RECOGNITION_FAILED = "recognition_failed"
    TOLL_UNSUPPORTED = "toll_unsupported"
    COMBINED_BILL = "combined_bill"
    PRICE_CHANGED = "price_changed"
    PRICE_WILL_CHANGE = "price_will_change"
    MONTHLY_FEE_UNKNOWN = "monthly_fee_unknown"


@dataclass(frozen=True, kw_only=True)
class BillPrices:
    """Before taxes: EUR per kWh, and EUR per kW and day."""

    energy_price_p1: float | None = None
    energy_price_p2: float | None = None
    energy_price_p3: float | None = None
    power_price_p1: float | None = None
    power_price_p2: float | None = None
    fixed_daily_eur: float | None = None
    energy_discount_percent: float | None = None
    # The prices are fixed, complete and reproduce the bill, so they can be the current tariff.
    has_usable_prices: bool = False


def build_electricity_prices(
    energy_prices: list[float] | None,
    power_prices: list[float] | None,
    discount_percent: float | None,
    is_reliable: bool,
) -> BillPrices:
    energy_p1, energy_p2, energy_p3 = energy_prices or (None, None, None)
    power_p1, power_p2 = power_prices or (None, None)
    return BillPrices(
        energy_price_p1=energy_p1,
        energy_price_p2=energy_p2,
        energy_price_p3=energy_p3,
        power_price_p1=power_p1,
        power_price_p2=power_p2,
        energy_discount_percent=discount_percent or None,
        has_usable_prices=is_reliable and None not in (energy_p1, power_p1, discount_percent),
    )


@dataclass(frozen=True)
class AccumulatedEnergy:
    """The consumption after `start`, through `end`."""

    start: date
    end: date
    p1_kwh: float
    p2_kwh: float
    p3_kwh: float


@dataclass(frozen=True, kw_only=True)
class ExtractedBill(BillPrices):
    kind: BillKind | None = None
    cups: str | None = None
    postcode: str | None = None
    supplier_name: str | None = None
    period_start: date | None = None
    period_end: date | None = None
    includes_start_day: bool | None = None
    total_eur: float | None = None
    energy_kwh: float | None = None
    energy_p1_kwh: float | None = None
    energy_p2_kwh: float | None = None
    energy_p3_kwh: float | None = None
    mean_energy_price: float | None = None
    accumulated: AccumulatedEnergy | None = None
    annual_gas_kwh: float | None = None
    power_p1_kw: float | None = None
    power_p2_kw: float | None = None
    max_demand_p1_kw: float | None = None
    max_demand_p2_kw: float | None = None
    contract_end: date | None = None
    penalty_end: date | None = None
    surplus_eur: float | None = None
    surplus_price: float | None = None
    # PVPC or TUR.
    is_regulated: bool = False
    is_adjustment: bool = False
    has_social_discount: bool | None = None
    social_discount: DiscountCategory | None = None
    # The discount over its base, where the bill gives an amount and no category.
    social_discount_rate: float | None = None
    warnings: list[BillWarning] = field(default_factory=list)

    @property
    def is_complete(self) -> bool:
        return None not in (self.period_start, self.period_end, self.total_eur, self.energy_kwh)

    @property
    def date_difference_days(self) -> int:
        """0 if the period is unknown."""
        if self.period_start is None or self.period_end is None:
            return 0
        return (self.period_end - self.period_start).days
