"""Matches a home's hours with the latest 12 months of market prices."""

from dataclasses import dataclass, replace
from typing import Self
from zoneinfo import ZoneInfo

import numpy as np

from tarifaro.pricing.arrays import BoolArray, FloatArray, IntArray
from tarifaro.pricing.calendar import (
    HOURS_PER_DAY,
    SECONDS_PER_DAY,
    SECONDS_PER_HOUR,
    HourCalendar,
    get_utc_offsets,
)

SHIFT_SECONDS = 52 * 7 * SECONDS_PER_DAY
RECENT_HOUR_COUNT = 90 * HOURS_PER_DAY
MAX_MISSING_SHARE = 0.1


@dataclass(frozen=True)
class HourlyPrices:
    """One price in EUR/kWh for each hour of a Usage."""

    prices: FloatArray
    recent_mean: float

    def shift_to_recent_level(self) -> Self:
        return replace(self, prices=self.prices + (self.recent_mean - self.prices.mean()))


@dataclass(frozen=True)
class MarketPrices:
    """A series is None where too much of it is missing."""

    pvpc: HourlyPrices | None = None
    wholesale: HourlyPrices | None = None
    surplus: HourlyPrices | None = None

    def shift_to_recent_level(self) -> "MarketPrices":
        surplus = self.surplus
        # Midday prices stay low when the mean rises, so a rise does not increase the credit.
        if surplus and surplus.recent_mean < surplus.prices.mean():
            surplus = surplus.shift_to_recent_level()
        return MarketPrices(
            pvpc=self.pvpc and self.pvpc.shift_to_recent_level(),
            wholesale=self.wholesale and self.wholesale.shift_to_recent_level(),
            surplus=surplus,
        )


@dataclass(frozen=True)
class PriceHistory:
    """One price for each of consecutive hours, with the gaps filled."""

    prices: FloatArray
    is_missing: BoolArray

    def select_hours(self, indexes: IntArray) -> HourlyPrices | None:
        if self.is_missing[indexes].mean() > MAX_MISSING_SHARE:
            return None
        return HourlyPrices(self.prices[indexes], float(self.prices[-RECENT_HOUR_COUNT:].mean()))


def fill_missing_prices(prices: FloatArray, calendar: HourCalendar) -> PriceHistory:
    """Replace each NaN with its month's mean for the same clock hour, or else the year's."""
    is_missing = np.isnan(prices)
    known_prices = np.where(is_missing, 0, prices)
    month_index = calendar.date.astype("datetime64[M]").astype(np.int64)
    month_and_hour = (month_index - month_index[0]) * HOURS_PER_DAY + calendar.clock_hour
    filled_prices = prices
    for groups in (month_and_hour, calendar.clock_hour, np.zeros_like(month_index)):
        known_counts = np.bincount(groups, weights=~is_missing)
        sums = np.bincount(groups, weights=known_prices)
        means = sums / np.where(known_counts > 0, known_counts, np.nan)
        filled_prices = np.where(np.isnan(filled_prices), means[groups], filled_prices)
    return PriceHistory(filled_prices, is_missing)


def find_history_indexes(
    hour_starts: IntArray, history_hour_starts: IntArray, time_zone: ZoneInfo
) -> IntArray:
    """Move each hour into the history in steps of 52 weeks, keeping weekday and clock hour."""
    first_hour_start, last_hour_start = history_hour_starts[[0, -1]]
    step_counts = np.maximum(-((hour_starts - first_hour_start) // SHIFT_SECONDS), 0)
    step_counts += np.minimum((last_hour_start - hour_starts) // SHIFT_SECONDS, 0)
    moved_starts = hour_starts + step_counts * SHIFT_SECONDS
    is_moved = step_counts != 0
    moved_starts[is_moved] += get_utc_offsets(hour_starts[is_moved], time_zone) - get_utc_offsets(
        moved_starts[is_moved], time_zone
    )
    indexes = (moved_starts - first_hour_start) // SECONDS_PER_HOUR
    return np.clip(indexes, 0, len(history_hour_starts) - 1)
