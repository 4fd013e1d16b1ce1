"""Prices a month or a year of readings with the current tariff, as Home and Compare do."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from tarifaro.comparisons.current_cost import calculate_current_cost
from tarifaro.comparisons.household import COMPARISON_SOURCES, build_household, load_window_series
from tarifaro.comparisons.models import MissingData
from tarifaro.consumption.grid import HourGrid
from tarifaro.consumption.ranges import YEAR, DateRange
from tarifaro.consumption.selectors import HourlySeries, load_hourly_series
from tarifaro.pricing.money import round_to_cents
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


@dataclass(frozen=True)
class RangeCost:
    amount_eur: float | None = None
    missing_data: MissingData | None = None


def load_enclosing_year(supply: Supply, days: DateRange, data_end: date) -> HourlySeries | None:
    """Read the comparison window if it holds `days`, or else the year that ends with them."""
    if days.start >= data_end - YEAR:
        return load_window_series(supply)
    instants = DateRange(days.end - YEAR, days.end).get_instants(supply.zone.time_zone)
    return load_hourly_series(supply, *instants, COMPARISON_SOURCES)


def price_grid(
    supply: Supply, grid: HourGrid, year: HourlySeries | None, prices: PriceSnapshot
) -> RangeCost:
    """Bill all of `year`, since a virtual battery carries credit, and add the months of `grid`."""
    reading_starts = grid.hour_starts[~np.isnan(grid.import_kwh) & ~grid.is_from_inverter]
    if year is None or len(reading_starts) == 0:
        return RangeCost()
    # The window of a solar home leaves out the hours estimated from a bill.
    if not np.isin(reading_starts, year.hour_starts, assume_unique=True).all():
        return RangeCost(missing_data=MissingData.EXPORT_READINGS)
    household = build_household(supply, year, prices)
    current = calculate_current_cost(household)
    if current.monthly_eur is None:
        return RangeCost(missing_data=current.missing_data)
    first_month, last_month = grid.calendar.date[[0, -1]].astype("datetime64[M]")
    months = household.scenario.usage.months
    monthly_eur = current.monthly_eur[(months >= first_month) & (months <= last_month)]
    return RangeCost(float(round_to_cents(monthly_eur.sum())))
