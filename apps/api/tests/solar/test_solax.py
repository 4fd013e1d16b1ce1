import json
from datetime import UTC, datetime

import httpx
import pytest

from tarifaro.core.errors import ApplicationError
from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import InverterUnreachableError, PowerFlows
from tests.factories import NOW
from tests.solar.maker_mocks import SOLAX_CREDENTIALS, build_solax_body


def read_solax():
    return read_inverter("solax", SOLAX_CREDENTIALS, {}, NOW)


@pytest.fixture
def read_result(solax):
    def read_overridden_result(**overrides):
        solax.respond(json=build_solax_body(**overrides))
        return read_solax()

    return read_overridden_result


def test_export_is_a_negative_grid_flow(read_result):
    assert read_result() == PowerFlows(NOW, pv_w=3000, load_w=800, grid_w=-2100, battery_pct=84)


def test_import_adds_to_the_load(read_result):
    assert read_result(acpower=500, feedinpower=-300).load_w == 800


def test_battery_discharge_is_not_production(read_result):
    assert read_result(powerdc1=0, powerdc2=0, batPower=-3000).pv_w == 0


def test_zeros_of_an_absent_battery_are_unknown(read_result):
    assert read_result(soc=0, batPower=0).battery_pct is None


def test_zeros_of_an_absent_meter_are_unknown(read_result):
    flows = read_result(feedinpower=0, feedinenergy=0, consumeenergy=0)

    assert (flows.grid_w, flows.load_w) == (None, None)


def test_balanced_meter_reads_zero(read_result):
    assert read_result(feedinpower=0).grid_w == 0


def test_reading_has_the_upload_time(read_result):
    flows = read_result(utcDateTime="2027-01-08T09:12:00Z")

    assert flows.ts == datetime(2027, 1, 8, 9, 12, tzinfo=UTC)


def test_future_upload_time_is_limited_to_now(read_result):
    assert read_result(utcDateTime="2027-01-08T18:00:00Z").ts == NOW


def test_request_has_the_token_and_the_serial_number(solax):
    read_solax()

    request = solax.calls.last.request
    assert request.headers["tokenId"] == "secret-token-42"
    assert json.loads(request.content) == {"wifiSn": "SW12345678"}


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"code": 103}, "inverter_credentials_refused"),
        ({"code": 1003, "result": None}, "inverter_serial_unknown"),
        ({"exception": "no auth!"}, "inverter_serial_unknown"),
        ({"code": 104, "result": "limit"}, "inverter_rate_limited"),
        ({"code": 2001}, "inverter_unreachable"),
    ],
)
def test_failure_is_classified_by_its_body(solax, body, expected_code):
    solax.respond(json={"success": False} | body)

    with pytest.raises(ApplicationError) as error:
        read_solax()

    assert error.value.code == expected_code


@pytest.mark.parametrize(
    "outcome",
    [httpx.ReadTimeout, httpx.Response(502, text="<html>"), httpx.Response(200, json=[])],
)
def test_timeout_or_malformed_body_is_unreachable(solax, outcome):
    solax.mock(side_effect=[outcome])

    with pytest.raises(InverterUnreachableError):
        read_solax()
