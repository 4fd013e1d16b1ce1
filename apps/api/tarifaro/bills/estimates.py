"""Derives a supply's `source=bill` hours from all of its bills."""

from datetime import UTC, date, datetime

import numpy as np

from tarifaro.bills.extraction.results import ROUNDING_TOLERANCE_KWH
from tarifaro.bills.models import Bill
from tarifaro.bills.selectors import list_regular_bills
from tarifaro.consumption.models import MAX_HOURLY_KWH, Source
from tarifaro.consumption.ranges import DAY
from tarifaro.consumption.readings import HourReading
from tarifaro.consumption.services import store_hours
from tarifaro.core.errors import ApplicationError
from tarifaro.core.series import load_series
from tarifaro.pricing import standard_profile
from tarifaro.pricing.arrays import BoolArray, FloatArray, IntArray
from tarifaro.pricing.calendar import (
    HOURS_PER_DAY,
    SECONDS_PER_HOUR,
    Period,
    classify_hours,
    get_day_start,
)
from tarifaro.pricing.zones import Zone
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import EnergyKind

# In fewer hours, the remainder of an accumulated year is mostly the rounding of its bills.
MIN_REMAINDER_HOUR_COUNT = 7 * HOURS_PER_DAY


class HourlyEstimate:
    """The hours from `first_day` through `last_day`. `kwh` is NaN where no bill covers the hour."""

    def __init__(self, first_day: date, last_day: date, zone: Zone) -> None:
        start = get_day_start(first_day, zone.time_zone)
        end = get_day_start(last_day + DAY, zone.time_zone)
        self.hour_starts = np.arange(int(start.timestamp()), int(end.timestamp()), SECONDS_PER_HOUR)
        self.calendar = classify_hours(self.hour_starts, zone)
        self.weights = standard_profile.get_profile_weights(self.calendar)
        self.kwh = np.full(len(self.hour_starts), np.nan)
        self.is_billed = np.zeros(len(self.hour_starts), dtype=np.bool_)

    def select_days(self, first_day: date, last_day: date) -> BoolArray:
        dates = self.calendar.date
        return (dates >= np.datetime64(first_day)) & (dates <= np.datetime64(last_day))

    def spread_by_period(self, period_kwh: FloatArray, mask: BoolArray) -> FloatArray:
        # No home consumes only in peak hours: the supplier has put a single-price total under P1.
        if not period_kwh[Period.P2 :].any():
            return standard_profile.spread_total(period_kwh.sum(), self.weights[mask])
        periods = self.calendar.period[mask]
        return standard_profile.spread_by_period(period_kwh, periods, self.weights[mask])

    def add_billed_energy(self, bill: Bill) -> None:
        mask = self.select_days(bill.first_day, bill.period_end)
        if bill.energy_p1_kwh is None:
            kwh = standard_profile.spread_total(float(bill.energy_kwh), self.weights[mask])
        else:
            period_kwh = [bill.energy_p1_kwh, bill.energy_p2_kwh, bill.energy_p3_kwh]
            kwh = self.spread_by_period(np.array(period_kwh, dtype=np.float64), mask)
        if kwh.max() > MAX_HOURLY_KWH:
            message = f"energy_kwh needs over {MAX_HOURLY_KWH} kWh in an hour of its period."
            raise ApplicationError("bill_energy_implausible", message)
        self.kwh[mask] = kwh
        self.is_billed |= mask

    def add_accumulated_energy(self, bill: Bill) -> None:
        """Spread the accumulated kWh, minus the billed kWh, over the unbilled hours."""
        if bill.accumulated_start is None or bill.accumulated_end is None:
            return
        # The user moved a misprinted period back, so the accumulated dates are misprinted too.
        if bill.accumulated_end > bill.period_end:
            return
        span = self.select_days(bill.accumulated_start + DAY, bill.accumulated_end)
        billed, unbilled = span & self.is_billed, span & ~self.is_billed
        accumulated = [bill.accumulated_p1_kwh, bill.accumulated_p2_kwh, bill.accumulated_p3_kwh]
        billed_kwh = standard_profile.sum_by_period(self.kwh[billed], self.calendar.period[billed])
        remainder_kwh = np.array(accumulated, dtype=np.float64) - billed_kwh
        if (
            unbilled.sum() < MIN_REMAINDER_HOUR_COUNT
            or remainder_kwh.sum() <= ROUNDING_TOLERANCE_KWH
        ):
            return
        if remainder_kwh.min() < 0:
            kwh = standard_profile.spread_total(remainder_kwh.sum(), self.weights[unbilled])
        else:
            kwh = self.spread_by_period(remainder_kwh, unbilled)
        if kwh.max() <= MAX_HOURLY_KWH:
            self.kwh[unbilled] = kwh


def estimate_hours(bills: list[Bill], zone: Zone) -> tuple[IntArray, FloatArray]:
    """Return hour starts and kWh. `bills` is oldest first, so the newest prevails."""
    if not bills:
        return np.empty(0, dtype=np.int64), np.empty(0)
    starts = [day for bill in bills for day in (bill.period_start, bill.accumulated_start) if day]
    estimate = HourlyEstimate(min(starts), max(bill.period_end for bill in bills), zone)
    for bill in bills:
        estimate.add_billed_energy(bill)
    for bill in bills:
        estimate.add_accumulated_energy(bill)
    is_known = ~np.isnan(estimate.kwh)
    return estimate.hour_starts[is_known], estimate.kwh[is_known]


def rebuild_estimates(supply: Supply, now: datetime) -> None:
    """Write only the hours that change, since saving one bill affects few of them."""
    if supply.kind == EnergyKind.GAS:
        return
    hour_starts, kwh = estimate_hours(list(list_regular_bills(supply).reverse()), supply.zone)
    rows = supply.hours.filter(source=Source.BILL)
    stored_starts, [stored_kwh] = load_series(rows, ["import_kwh"])
    stored = dict(zip(stored_starts.tolist(), stored_kwh.tolist(), strict=True))
    estimated = dict(zip(hour_starts.tolist(), kwh.tolist(), strict=True))

    obsolete = [datetime.fromtimestamp(start, UTC) for start in stored.keys() - estimated.keys()]
    rows.filter(hour_start__in=obsolete).delete()
    changed_hours = [
        HourReading(datetime.fromtimestamp(start, UTC), import_kwh, None)
        for start, import_kwh in estimated.items()
        if stored.get(start) != import_kwh
    ]
    store_hours(supply, changed_hours, Source.BILL, now)
