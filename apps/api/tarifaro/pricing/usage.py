from dataclasses import dataclass
from functools import cached_property

import numpy as np

from tarifaro.pricing.arrays import DateArray, FloatArray, IntArray
from tarifaro.pricing.calendar import HOURS_PER_DAY, HourCalendar, Period, classify_hours
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.zones import Zone

MAX_MISSING_DAYS_IN_FULL_YEAR = 7


@dataclass(frozen=True)
class Usage:
    """A home's hours, grouped into billing months. A missing hour is absent, never zero."""

    hour_starts: IntArray
    import_kwh: FloatArray
    export_kwh: FloatArray
    calendar: HourCalendar
    months: DateArray
    month_index: IntArray

    def sum_by_month(self, hourly_values: FloatArray) -> FloatArray:
        return np.bincount(self.month_index, weights=hourly_values).astype(np.float64)

    def sum_import_by_month(self, period: Period) -> FloatArray:
        return self.sum_by_month(self.import_kwh * (self.calendar.period == period))

    def average_by_month(self, hourly_prices: FloatArray, hourly_kwh: FloatArray) -> FloatArray:
        """Weight `hourly_prices` by `hourly_kwh`. A month without energy gives 0."""
        monthly_kwh = self.sum_by_month(hourly_kwh)
        return self.sum_by_month(hourly_prices * hourly_kwh) / np.where(monthly_kwh, monthly_kwh, 1)

    @cached_property
    def month_numbers(self) -> IntArray:
        return self.months.astype(np.int64) % 12 + 1

    @cached_property
    def calendar_days(self) -> IntArray:
        return ((self.months + 1).astype("datetime64[D]") - self.months).astype(np.int64)

    @cached_property
    def billed_days(self) -> FloatArray:
        return np.bincount(self.month_index) / HOURS_PER_DAY

    @property
    def covered_days(self) -> float:
        return len(self.hour_starts) / HOURS_PER_DAY

    @property
    def is_partial(self) -> bool:
        return self.covered_days < DAYS_PER_YEAR - MAX_MISSING_DAYS_IN_FULL_YEAR

    @property
    def annual_scale(self) -> float:
        return DAYS_PER_YEAR / self.covered_days

    @cached_property
    def annual_import_kwh(self) -> float:
        return float(self.import_kwh.sum()) * self.annual_scale

    @cached_property
    def annual_export_kwh(self) -> float:
        return float(self.export_kwh.sum()) * self.annual_scale


def build_usage(
    hour_starts: IntArray, import_kwh: FloatArray, export_kwh: FloatArray, zone: Zone
) -> Usage:
    """Classify ascending `hour_starts` (epoch seconds). NaN in `export_kwh` counts as zero."""
    calendar = classify_hours(hour_starts, zone)
    months, month_index = np.unique(calendar.date.astype("datetime64[M]"), return_inverse=True)
    return Usage(hour_starts, import_kwh, np.nan_to_num(export_kwh), calendar, months, month_index)
