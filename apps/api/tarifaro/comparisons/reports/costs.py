"""Prices a month or a year of readings with the current tariff, as Home and Compare do."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from tarifaro.comparisons.current_cost import calculate_current_cost
from tarifaro.comparisons.household import COMPARISON_SOURCES, build_household, load_window_series
from tarifaro.comparisons.models import MissingData
from tarifaro.consumption.ranges import YEAR, DateRange
from tarifaro.consumption.selectors import HourlySeries, load_hourly_series
from tarifaro.pricing.money import round_to_cents
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


@dataclass(frozen=True)
class RangeCost:
    amount_eur: float | None = None
    missing_data: MissingData | None = None


def price_month(
    supply: Supply, days: DateRange, data_end: date, prices: PriceSnapshot
) -> RangeCost:
    """Price the month within a year, since a virtual battery carries credit between bills."""
    is_in_window = days.start >= data_end - YEAR
    series = load_year_series(supply, data_end if is_in_window else days.end, data_end)
    return price_series(supply, series, days, prices)


def price_year(supply: Supply, days: DateRange, data_end: date, prices: PriceSnapshot) -> RangeCost:
    return price_series(supply, load_year_series(supply, days.end, data_end), days, prices)


def load_year_series(supply: Supply, end: date, data_end: date) -> HourlySeries | None:
    if end == data_end:
        return load_window_series(supply)
    instants = DateRange(end - YEAR, end).get_instants(supply.zone.time_zone)
    return load_hourly_series(supply, *instants, COMPARISON_SOURCES)


def price_series(
    supply: Supply, series: HourlySeries | None, days: DateRange, prices: PriceSnapshot
) -> RangeCost:
    """Add up the monthly bills of `series` that `days` touches."""
    if series is None or len(series.hour_starts) == 0:
        return RangeCost()
    household = build_household(supply, series, prices)
    current = calculate_current_cost(household)
    months = household.scenario.usage.months
    is_included = (months >= np.datetime64(days.start, "M")) & (months < np.datetime64(days.end))
    if current.monthly_eur is None or not is_included.any():
        return RangeCost(missing_data=current.missing_data)
    return RangeCost(float(round_to_cents(current.monthly_eur[is_included].sum())))
