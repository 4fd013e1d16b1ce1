"""Generates market prices with a solar dip at noon, a cheap spring and a dear winter."""

from datetime import UTC, datetime, timedelta

import numpy as np
from django.utils import timezone

from tarifaro.pricing.calendar import SECONDS_PER_HOUR, get_day_start
from tarifaro.pricing.energy import calculate_index_prices
from tarifaro.pricing.usage import build_usage
from tarifaro.pricing.zones import MADRID, MAINLAND
from tarifaro.tariffs.models import MarketPrice
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.rates import get_electricity_rates

HISTORY = timedelta(days=410)
MONTHLY_WHOLESALE_EUR_PER_MWH = np.array([70, 15, 40, 45, 55, 70, 105, 120, 145, 165, 170, 165])
# Relative price at clock hours 0, 3, ..., 24.
DAILY_SHAPE = [1.15, 1.0, 1.1, 1.0, 0.5, 0.45, 1.1, 1.65, 1.15]
# PVPC blends the spot price with futures.
SPOT_SHARE = 0.45
FUTURES_EUR_PER_KWH = 0.075


def seed_market_prices(now: datetime) -> None:
    """Fill the hours without a row, through tomorrow."""
    end = get_day_start(timezone.localdate(now) + timedelta(days=2), MADRID)
    hour_starts = np.arange(
        int((end - HISTORY).timestamp()), int(end.timestamp()), SECONDS_PER_HOUR
    )
    no_energy = np.zeros(len(hour_starts))
    usage = build_usage(hour_starts, no_energy, no_energy, MAINLAND)
    level = MONTHLY_WHOLESALE_EUR_PER_MWH[usage.calendar.month - 1] / 1000
    shape = np.interp(usage.calendar.clock_hour, range(0, 25, 3), DAILY_SHAPE)
    wholesale = level * shape + np.random.default_rng(1).normal(0, 0.006, len(hour_starts))

    rates = get_electricity_rates(PriceSnapshot(now).create_rate_table(), MAINLAND, power_kw=0)
    futures_adjustment = (1 - SPOT_SHARE) * (FUTURES_EUR_PER_KWH - level)
    pvpc = calculate_index_prices(wholesale + futures_adjustment, usage, rates)
    MarketPrice.objects.bulk_create(
        (
            MarketPrice(
                hour_start=datetime.fromtimestamp(hour_start, UTC),
                pvpc=f"{pvpc[index]:.5f}",
                pvpc_ceuta_melilla=f"{pvpc[index]:.5f}",
                wholesale=f"{wholesale[index]:.5f}",
            )
            for index, hour_start in enumerate(hour_starts.tolist())
        ),
        ignore_conflicts=True,
    )
