import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.pricing.power import count_exceeded_hours, list_selectable_powers, recommend_power


@pytest.mark.parametrize(("peak_hour_count", "expected_kw"), [(10, 2.3), (11, 4.6)])
def test_one_percent_of_hours_may_exceed_the_recommendation(peak_hour_count, expected_kw):
    hourly_kw = np.array([4.2] * peak_hour_count + [0.3] * (1000 - peak_hour_count))

    assert recommend_power(hourly_kw, contracted_kw=5.75) == expected_kw


def test_sufficient_power_between_two_steps_is_not_raised():
    assert recommend_power(np.array([4.2]), contracted_kw=4.4) == 4.4


def test_three_phase_contract_gets_a_three_phase_step():
    assert recommend_power(np.array([4.2]), contracted_kw=10.392) == 5.196


def test_hour_equal_to_the_power_does_not_exceed_it():
    assert count_exceeded_hours(np.array([3.45, 3.451]), np.array([3.45])).tolist() == [1]


def test_selectable_powers_interleave_tenths_and_standard_steps():
    powers_kw = list_selectable_powers()

    assert (powers_kw[0], powers_kw[-1]) == (0.1, 15)
    assert powers_kw[(powers_kw > 3.25) & (powers_kw < 3.55)].tolist() == [
        3.3,
        3.4,
        3.45,
        3.464,
        3.5,
    ]


@given(st.lists(st.floats(0, 15), min_size=1, max_size=400), st.integers(1, 150))
def test_recommendation_is_exceeded_in_at_most_one_percent_of_hours(hourly_kw, contracted_tenths):
    recommended_kw = recommend_power(np.array(hourly_kw), contracted_tenths / 10)

    assert sum(demand_kw > recommended_kw for demand_kw in hourly_kw) <= len(hourly_kw) / 100
