from datetime import datetime

import numpy as np
import pytest

from tarifaro.pricing.market import fill_missing_prices, find_history_indexes
from tarifaro.pricing.zones import MADRID
from tests.pricing.builders import build_scenario

YEAR = build_scenario([0] * 8760, start="2026-01-01").usage


@pytest.mark.parametrize(
    ("reading", "expected"),
    [
        ("2026-06-10T19", "2026-06-10T19"),
        ("2025-06-11T19", "2026-06-10T19"),
        # Winter time in 2020, but summer time 312 weeks later.
        ("2020-10-27T19", "2026-10-20T19"),
    ],
)
def test_older_reading_moves_by_52_weeks_and_keeps_its_clock_hour(reading, expected):
    hour_start = int(datetime.fromisoformat(reading).replace(tzinfo=MADRID).timestamp())

    [index] = find_history_indexes(np.array([hour_start]), YEAR.hour_starts, MADRID)

    assert f"{YEAR.calendar.date[index]}T{YEAR.calendar.clock_hour[index]}" == expected


def test_missing_price_takes_the_mean_of_its_month_and_hour():
    prices = YEAR.calendar.month + YEAR.calendar.clock_hour / 100
    prices[40 * 24 + 7] = np.nan

    history = fill_missing_prices(prices, YEAR.calendar)

    assert history.prices[40 * 24 + 7] == pytest.approx(2.07)


@pytest.mark.parametrize(("missing_count", "is_priced"), [(876, True), (877, False)])
def test_at_most_a_tenth_of_the_prices_may_be_missing(missing_count, is_priced):
    prices = np.where(np.arange(8760) < missing_count, np.nan, 0.1)

    selected = fill_missing_prices(prices, YEAR.calendar).select_hours(np.arange(8760))

    assert (selected is not None) is is_priced
