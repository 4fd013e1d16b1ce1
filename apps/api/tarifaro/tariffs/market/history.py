from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache

import numpy as np
from django.db.models import Max

from tarifaro.core.series import load_series
from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.calendar import SECONDS_PER_HOUR, classify_hours
from tarifaro.pricing.market import (
    MarketPrices,
    PriceHistory,
    fill_missing_prices,
    find_history_indexes,
)
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.zones import CEUTA_AND_MELILLA, MAINLAND, Zone
from tarifaro.tariffs.models import MarketPrice

HOUR = timedelta(hours=1)
# An import that stopped longer ago than this no longer moves the 12 months back.
MAX_IMPORT_DELAY = timedelta(days=30)


@dataclass(frozen=True)
class MarketHistory:
    hour_starts: IntArray
    pvpc: PriceHistory
    wholesale: PriceHistory
    surplus: PriceHistory

    def select_hours(self, hour_starts: IntArray, zone: Zone) -> MarketPrices:
        indexes = find_history_indexes(hour_starts, self.hour_starts, zone.time_zone)
        return MarketPrices(
            pvpc=self.pvpc.select_hours(indexes),
            wholesale=self.wholesale.select_hours(indexes),
            surplus=self.surplus.select_hours(indexes),
        )


def get_pvpc_field_name(zone: Zone) -> str:
    return "pvpc_ceuta_melilla" if zone == CEUTA_AND_MELILLA else "pvpc"


def load_market_history(pvpc_field_name: str, now: datetime) -> MarketHistory:
    """Return every hour from the start of the latest 12 months of prices until `now`."""
    end = now.replace(minute=0, second=0, microsecond=0) + HOUR
    imported_at = MarketPrice.objects.aggregate(latest=Max("updated_at"))["latest"]
    return read_market_history(pvpc_field_name, end, imported_at)


@lru_cache(maxsize=2)
def read_market_history(
    pvpc_field_name: str, end: datetime, imported_at: datetime | None
) -> MarketHistory:
    """Every supply shares the result. `imported_at` invalidates it after an import."""
    past_prices = MarketPrice.objects.filter(hour_start__lt=end)
    newest = past_prices.filter(hour_start__gte=end - MAX_IMPORT_DELAY).last()
    start = (newest.hour_start + HOUR if newest else end) - timedelta(days=DAYS_PER_YEAR)

    hour_starts = np.arange(int(start.timestamp()), int(end.timestamp()), SECONDS_PER_HOUR)
    calendar = classify_hours(hour_starts, MAINLAND)
    stored_starts, (pvpc, wholesale, surplus) = load_series(
        past_prices.filter(hour_start__gte=start), [pvpc_field_name, "wholesale", "surplus"]
    )

    def build_history(stored_prices: FloatArray) -> PriceHistory:
        prices = np.full(len(hour_starts), np.nan)
        prices[(stored_starts - hour_starts[0]) // SECONDS_PER_HOUR] = stored_prices
        return fill_missing_prices(prices, calendar)

    # The surplus price stays within about 0.001 EUR/kWh of wholesale.
    surplus = np.where(np.isnan(surplus), wholesale, surplus)
    return MarketHistory(hour_starts, *map(build_history, (pvpc, wholesale, surplus)))
