"""Compares the kWh of bills with the meter's readings."""

from dataclasses import dataclass
from datetime import date
from statistics import fmean
from uuid import UUID
from zoneinfo import ZoneInfo

import numpy as np

from tarifaro.bills.extraction.results import ROUNDING_TOLERANCE_KWH
from tarifaro.bills.models import Bill
from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DAY
from tarifaro.consumption.selectors import HourlySeries, load_hourly_series
from tarifaro.pricing.bill import BillInput, calculate_bill
from tarifaro.pricing.calendar import SECONDS_PER_HOUR, get_day_start
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.rates import get_electricity_rates

# Some files lack the hour that the October clock change repeats.
MAX_MISSING_HOUR_COUNT = 1


@dataclass(frozen=True)
class BillMeterCheck:
    """A positive difference is billed above the meter's. `difference_eur` includes taxes."""

    matches: bool
    meter_kwh: float
    difference_kwh: float
    difference_eur: float | None


def check_bills(
    supply: Supply, bills: list[Bill], prices: PriceSnapshot
) -> dict[UUID, BillMeterCheck | None]:
    regular_bills = [bill for bill in bills if not bill.is_adjustment]
    if not regular_bills:
        return {}
    time_zone = supply.zone.time_zone
    start = get_day_start(min(bill.period_start for bill in regular_bills), time_zone)
    end = get_day_start(max(bill.period_end for bill in regular_bills) + DAY, time_zone)
    series = load_hourly_series(supply, start, end, [Source.METER])
    return {bill.id: check_bill(supply, bill, series, prices) for bill in regular_bills}


def check_bill(
    supply: Supply, bill: Bill, series: HourlySeries, prices: PriceSnapshot
) -> BillMeterCheck | None:
    """Return None if the readings do not cover the period."""
    billed_kwh = float(bill.energy_kwh)
    totals_kwh = [
        sum_days(series, first_day, bill.period_end, supply.zone.time_zone)
        for first_day in (bill.period_start, bill.period_start + DAY)
    ]
    known_totals_kwh = [total_kwh for total_kwh in totals_kwh if total_kwh is not None]
    if not known_totals_kwh:
        return None
    meter_kwh = min(known_totals_kwh, key=lambda total_kwh: abs(total_kwh - billed_kwh))
    matches = abs(billed_kwh - meter_kwh) <= ROUNDING_TOLERANCE_KWH
    if not matches:
        if None in totals_kwh:
            return None
        meter_kwh = known_totals_kwh[0 if bill.includes_start_day else 1]
    difference_kwh = billed_kwh - meter_kwh
    return BillMeterCheck(
        matches=matches,
        meter_kwh=round(meter_kwh, 1),
        difference_kwh=round(difference_kwh, 1),
        difference_eur=None if matches else price_energy(supply, bill, difference_kwh, prices),
    )


def sum_days(
    series: HourlySeries, first_day: date, last_day: date, time_zone: ZoneInfo
) -> float | None:
    start = get_day_start(first_day, time_zone).timestamp()
    end = get_day_start(last_day + DAY, time_zone).timestamp()
    start_index, end_index = np.searchsorted(series.hour_starts, [int(start), int(end)])
    hourly_kwh = series.import_kwh[start_index:end_index]
    missing_hour_count = (end - start) / SECONDS_PER_HOUR - len(hourly_kwh)
    return float(hourly_kwh.sum()) if missing_hour_count <= MAX_MISSING_HOUR_COUNT else None


def price_energy(
    supply: Supply, bill: Bill, energy_kwh: float, prices: PriceSnapshot
) -> float | None:
    unit_price = bill.mean_energy_price or get_mean_tariff_price(supply)
    if not unit_price:
        return None
    power_kw = float(max(supply.power_p1_kw or 0, supply.power_p2_kw or 0))
    bill_input = BillInput(
        taxes=get_electricity_rates(prices.create_rate_table(), supply.zone, power_kw).taxes,
        import_kwh=abs(energy_kwh),
        fixed_term=[],
        energy=[Line(LineCode.ENERGY, abs(energy_kwh), Unit.KWH, unit_price)],
    )
    return float(np.copysign(calculate_bill(bill_input).total_eur, energy_kwh))


def get_mean_tariff_price(supply: Supply) -> float | None:
    tariff = supply.current_tariff
    if tariff is None:
        return None
    return fmean([tariff.energy_price_p1, tariff.energy_price_p2, tariff.energy_price_p3])
