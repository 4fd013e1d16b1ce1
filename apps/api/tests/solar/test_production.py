from datetime import UTC, datetime

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.solar.design.climate import read_climates
from tarifaro.solar.design.production import calculate_yield_kwh_per_kwp
from tarifaro.solar.design.typical_year import build_typical_year, find_typical_hour_indexes

MADRID = "28"
PROVINCES = [f"{number:02}" for number in range(1, 53)]


# PVGIS 5.3, © European Union: 1 kWp at the optimal angles, with 14% system loss.
@pytest.mark.parametrize(
    ("province", "tilt", "azimuth", "expected_kwh"),
    [
        pytest.param("08", 38, 183, 1572, id="Barcelona"),
        pytest.param("28", 37, 175, 1621, id="Madrid"),
        pytest.param("33", 38, 177, 1206, id="Oviedo"),
        pytest.param("38", 25, 185, 1769, id="Tenerife"),
        pytest.param("41", 35, 180, 1672, id="Sevilla"),
        pytest.param("52", 33, 186, 1600, id="Melilla"),
    ],
)
def test_annual_yield_is_within_five_percent_of_pvgis(province, tilt, azimuth, expected_kwh):
    annual_kwh = calculate_yield_kwh_per_kwp(province, tilt, azimuth).sum()

    assert annual_kwh == pytest.approx(expected_kwh, rel=0.05)


def test_every_province_has_a_climate():
    assert list(read_climates()) == PROVINCES


def test_month_keeps_the_irradiation_of_its_climate():
    january_kwh = build_typical_year(MADRID).ghi[: 31 * 24].sum() / 1000

    assert january_kwh == pytest.approx(read_climates()[MADRID].irradiation_kwh_per_m2[0])


def test_month_has_clear_and_cloudy_days():
    january_kwh = calculate_yield_kwh_per_kwp(MADRID, 35, 180).reshape(365, 24)[:31].sum(axis=1)

    assert january_kwh.max() > 5 * january_kwh.min()


@pytest.mark.parametrize(("azimuth", "expected_utc_hour"), [(90, 10), (270, 14)])
def test_orientation_moves_the_peak_hour(azimuth, expected_utc_hour):
    hourly_kwh = calculate_yield_kwh_per_kwp(MADRID, 35, azimuth).reshape(365, 24).sum(axis=0)

    assert hourly_kwh.argmax() == expected_utc_hour


@given(st.sampled_from(PROVINCES), st.integers(0, 90), st.integers(0, 360))
def test_hourly_yield_is_between_zero_and_about_the_peak_power(province, tilt, azimuth):
    hourly_kwh = calculate_yield_kwh_per_kwp(province, tilt, azimuth)

    assert 0 <= hourly_kwh.min() < hourly_kwh.max() < 1.1


def test_last_hour_of_a_leap_year_has_an_index():
    hour_start = int(datetime(2028, 12, 31, 23, tzinfo=UTC).timestamp())

    assert find_typical_hour_indexes(np.array([hour_start])).tolist() == [23]
