"""Whatever values a maker sends, the result is a storable reading or `unreachable`."""

import math
from contextlib import suppress

import respx
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import InverterUnreachableError
from tests.factories import NOW
from tests.solar.maker_mocks import (
    HUAWEI_CREDENTIALS,
    SOLAX_CREDENTIALS,
    build_solax_body,
    mock_huawei,
)

JSON_VALUES = st.none() | st.integers() | st.floats().map(str) | st.text()


def generate_values(*names):
    return st.dictionaries(st.sampled_from(names), JSON_VALUES)


def assert_reading_is_storable(maker, credentials):
    with suppress(InverterUnreachableError):
        flows = read_inverter(maker, credentials, {}, NOW)
        assert 0 <= (flows.battery_pct or 0) <= 100
        assert all(math.isfinite(watts or 0) for watts in (flows.pv_w, flows.load_w, flows.grid_w))


@given(generate_values(*build_solax_body()["result"], "utcDateTime"))
def test_any_solax_values_are_storable(values):
    with respx.mock() as router:
        router.post().respond(json=build_solax_body(**values))

        assert_reading_is_storable("solax", SOLAX_CREDENTIALS)


@given(generate_values("pvPower", "loadsPower", "feedinPower", "gridConsumptionPower", "SoC"))
def test_any_foxess_values_are_storable(values):
    items = [{"variable": name, "value": value} for name, value in values.items()]
    with respx.mock() as router:
        router.post().respond(json={"errno": 0, "result": [{"datas": items}]})

        assert_reading_is_storable("foxess", {"token": "key", "serial_number": "60BH1"})


@given(generate_values("mppt_power", "active_power", "battery_soc", "run_state"))
def test_any_huawei_values_are_storable(values):
    with respx.mock() as router:
        mock_huawei(router, [(type_id, values) for type_id in (38, 39, 47)])

        assert_reading_is_storable("huawei", HUAWEI_CREDENTIALS)
