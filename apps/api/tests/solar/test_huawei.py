import json

import httpx
import pytest

from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import (
    InverterAuthError,
    InverterUnreachableError,
    PowerFlows,
)
from tests.factories import NOW
from tests.solar.maker_mocks import HUAWEI_CREDENTIALS, build_huawei_body, mock_huawei

INVERTER = (38, {"mppt_power": 3.2, "active_power": 3.1, "run_state": 1})
POWER_SENSOR = (47, {"active_power": 2400})
BATTERY = (39, {"battery_soc": 55.0, "run_state": 1})
DONGLE = (62, {})


def read_huawei(state, **credentials):
    return read_inverter("huawei", HUAWEI_CREDENTIALS | credentials, state, NOW)


@pytest.fixture
def read_plant(respx_mock):
    def read_devices(*devices):
        mock_huawei(respx_mock, devices)
        return read_huawei({})

    return read_devices


@pytest.fixture
def linked_state(respx_mock):
    mock_huawei(respx_mock, [INVERTER, DONGLE])
    state = {}
    read_huawei(state)
    respx_mock.reset()
    return state


def test_power_sensor_export_is_a_negative_grid_flow(read_plant):
    flows = read_plant(INVERTER, POWER_SENSOR, BATTERY)

    assert flows == PowerFlows(NOW, pv_w=3200, load_w=700, grid_w=-2400, battery_pct=55)


def test_emma_reports_kilowatts_of_import(read_plant):
    assert read_plant(INVERTER, (23070, {"active_power": 0.45})).grid_w == 450


def test_plant_without_meter_or_battery_has_only_production(read_plant):
    assert read_plant(INVERTER) == PowerFlows(NOW, 3200, None, None, None)


def test_inverters_add_up(read_plant):
    assert read_plant(INVERTER, INVERTER, (1, {"mppt_power": 1.0})).pv_w == 7400


def test_disconnected_inverter_makes_production_unknown(read_plant):
    assert read_plant(INVERTER, (38, {"mppt_power": 0.0, "run_state": 0})).pv_w is None


def test_export_above_the_output_makes_the_load_unknown(read_plant):
    assert read_plant(INVERTER, (47, {"active_power": 5000})).load_w is None


def test_later_poll_makes_one_request_per_readable_type(linked_state, respx_mock):
    read_huawei(linked_state)

    assert [call.request.headers["xsrf-token"] for call in respx_mock.calls] == ["token-1"]


def test_expired_token_is_renewed(linked_state, respx_mock):
    respx_mock["getDevRealKpi"].side_effect = [
        httpx.Response(200, json={"failCode": 305}),
        httpx.Response(200, json=build_huawei_body([])),
    ]

    read_huawei(linked_state)

    assert respx_mock["login"].call_count == 1


def test_empty_data_is_an_empty_reading(linked_state, respx_mock):
    respx_mock["getDevRealKpi"].respond(json=build_huawei_body([]))

    assert read_huawei(linked_state).is_empty


def test_rate_limit_is_unreachable(linked_state, respx_mock):
    respx_mock["getDevRealKpi"].respond(json={"success": False, "failCode": 407, "data": "LIMIT"})

    with pytest.raises(InverterUnreachableError):
        read_huawei(linked_state)


def test_refused_password_is_sent_once(respx_mock):
    respx_mock.post().respond(json={"success": False, "failCode": 20001})

    with pytest.raises(InverterAuthError):
        read_huawei({})

    assert respx_mock.calls.call_count == 1


def test_account_with_several_plants_requires_a_name(respx_mock):
    mock_huawei(respx_mock, [INVERTER], plant_names=["Casa", "Taller"])

    with pytest.raises(InverterAuthError, match="matches 2 plants"):
        read_huawei({})


def test_plant_name_selects_the_plant(respx_mock):
    mock_huawei(respx_mock, [INVERTER], plant_names=["Casa", "Taller"])

    read_huawei({}, plant_name="taller")

    request = respx_mock["getDevList"].calls.last.request
    assert json.loads(request.content) == {"stationCodes": "NE=Taller"}


def test_server_is_the_subdomain_of_the_request(read_plant, respx_mock, settings):
    settings.HUAWEI_URL = "https://{server}.huawei.test/thirdData"

    read_plant(INVERTER)

    assert respx_mock.calls.last.request.url.host == "eu5.huawei.test"
