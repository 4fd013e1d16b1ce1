from datetime import UTC, datetime

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.pricing.calendar import classify_hours
from tarifaro.pricing.zones import CANARIES, MAINLAND, get_zone


def get_day_periods(day, postcode="28001"):
    zone = get_zone(postcode)
    midnight = datetime.fromisoformat(day).replace(tzinfo=zone.time_zone)
    calendar = classify_hours(int(midnight.timestamp()) + 3600 * np.arange(24), zone)
    return "".join(str(period + 1) for period in calendar.period)


@pytest.mark.parametrize("postcode", ["28001", "07001", "35001"])
def test_working_day_follows_the_local_clock(postcode):
    assert get_day_periods("2026-07-01", postcode) == "333333332211112222111122"


def test_peak_is_one_hour_later_in_ceuta():
    assert get_day_periods("2026-07-01", "51001") == "333333332221111222211112"


@pytest.mark.parametrize("day", ["2026-07-04", "2026-07-05", "2026-01-06", "2026-12-08"])
def test_weekend_or_fixed_national_holiday_is_off_peak(day):
    assert get_day_periods(day) == "3" * 24


def test_good_friday_is_a_working_day():
    assert get_day_periods("2026-04-03") == "333333332211112222111122"


def test_october_clock_change_repeats_a_clock_hour():
    midnight = int(datetime(2026, 10, 24, 22, tzinfo=UTC).timestamp())

    calendar = classify_hours(midnight + 3600 * np.arange(5), MAINLAND)

    assert calendar.clock_hour.tolist() == [0, 1, 2, 2, 3]


@given(epoch_hour=st.integers(400_000, 600_000), zone=st.sampled_from([MAINLAND, CANARIES]))
def test_calendar_agrees_with_zoneinfo(epoch_hour, zone):
    expected = datetime.fromtimestamp(epoch_hour * 3600, zone.time_zone)

    calendar = classify_hours(np.array([epoch_hour * 3600]), zone)

    fields = (calendar.date.item(), calendar.weekday.item(), calendar.clock_hour.item())
    assert fields == (expected.date(), expected.weekday(), expected.hour)
