import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.solar.design.battery import run_battery

TOLERANCE_KWH = 1e-9
net_loads = st.lists(st.floats(-15, 15), min_size=1, max_size=100).map(np.array)
capacities = st.floats(0, 30)


@given(net_loads, capacities)
def test_battery_conserves_energy(net_load_kwh, capacity_kwh):
    run = run_battery(net_load_kwh, capacity_kwh)

    charged_kwh = np.maximum(run.grid_kwh - net_load_kwh, 0).cumsum()
    discharged_kwh = np.maximum(net_load_kwh - run.grid_kwh, 0).cumsum()
    lost_kwh = charged_kwh * 0.05 + discharged_kwh * (1 / 0.95 - 1)
    expected_kwh = discharged_kwh + lost_kwh + run.stored_kwh
    assert charged_kwh == pytest.approx(expected_kwh, abs=TOLERANCE_KWH)


@given(net_loads, capacities)
def test_battery_stays_within_its_capacity(net_load_kwh, capacity_kwh):
    stored_kwh = run_battery(net_load_kwh, capacity_kwh).stored_kwh

    assert 0 <= stored_kwh.min() <= stored_kwh.max() <= capacity_kwh


@given(net_loads, capacities)
def test_battery_never_increases_import_or_export(net_load_kwh, capacity_kwh):
    grid_kwh = run_battery(net_load_kwh, capacity_kwh).grid_kwh

    assert (grid_kwh <= np.maximum(net_load_kwh, 0) + TOLERANCE_KWH).all()
    assert (grid_kwh >= np.minimum(net_load_kwh, 0) - TOLERANCE_KWH).all()


def test_round_trip_loses_a_tenth():
    assert run_battery(np.array([-2.0, 2.0]), 10).grid_kwh == pytest.approx([0, 0.195])


def test_power_limit_applies_in_both_directions():
    run = run_battery(np.array([-6.0, -3.0, 6.0]), 10)

    assert run.grid_kwh == pytest.approx([-1, 0, 1])
