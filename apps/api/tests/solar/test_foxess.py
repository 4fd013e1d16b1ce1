import hashlib
from datetime import UTC, datetime

import pytest

from tarifaro.core.errors import ApplicationError
from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import PowerFlows
from tests.factories import NOW

VALUES = {"pvPower": 3.15, "loadsPower": 0.9, "feedinPower": 1.4, "gridConsumptionPower": 0.0}


@pytest.fixture
def read_body(respx_mock):
    def read_foxess(body):
        respx_mock.post(path__regex="/op/v1/device/real/query$").respond(json=body)
        return read_inverter("foxess", {"token": "key", "serial_number": "60BH1"}, {}, NOW)

    return read_foxess


def build_body(**overrides):
    items = [{"variable": name, "value": value} for name, value in (VALUES | overrides).items()]
    return {"errno": 0, "result": [{"time": "2027-01-08 10:57:30 CET+0100", "datas": items}]}


def test_kilowatts_and_local_time_are_converted(read_body):
    assert read_body(build_body(SoC=71.0)) == PowerFlows(
        ts=datetime(2027, 1, 8, 9, 57, 30, tzinfo=UTC),
        pv_w=3150,
        load_w=900,
        grid_w=-1400,
        battery_pct=71,
    )


def test_import_is_a_positive_grid_flow(read_body):
    assert read_body(build_body(feedinPower=0, gridConsumptionPower=0.25)).grid_w == 250


def test_numbered_battery_is_read(read_body):
    assert read_body(build_body(SoC_1=40)).battery_pct == 40


def test_absent_battery_is_unknown(read_body):
    assert read_body(build_body()).battery_pct is None


def test_signature_joins_its_parts_with_literal_backslashes(read_body, respx_mock):
    read_body(build_body())

    expected = hashlib.md5(rb"/op/v1/device/real/query\r\nkey\r\n1799402400000").hexdigest()
    assert respx_mock.calls.last.request.headers["signature"] == expected


@pytest.mark.parametrize(
    ("errno", "expected_code"),
    [
        (41809, "inverter_credentials_refused"),
        (41930, "inverter_serial_unknown"),
        (40400, "inverter_rate_limited"),
        (40256, "inverter_unreachable"),
    ],
)
def test_failure_is_classified_by_errno(read_body, errno, expected_code):
    with pytest.raises(ApplicationError) as error:
        read_body({"errno": errno})

    assert error.value.code == expected_code
