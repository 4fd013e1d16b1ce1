"""SolaX Cloud, API v2."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar

from django.conf import settings

from tarifaro.solar.inverters.protocol import ClientState, Credentials, PowerFlows
from tarifaro.solar.inverters.responses import (
    Failure,
    build_error,
    calculate_load_w,
    post_json,
    read_number,
    read_percent,
    sum_if_known,
)

PATH = "/api/v2/dataAccess/realtimeInfo/get"
PV_INPUT_NAMES = ("powerdc1", "powerdc2", "powerdc3", "powerdc4")
FAILURES_BY_CODE = {
    103: Failure.CREDENTIALS,
    1001: Failure.CREDENTIALS,
    1003: Failure.SERIAL_NUMBER,
    3: Failure.RATE_LIMIT,
    104: Failure.RATE_LIMIT,
}


@dataclass(repr=False)
class SolaxClient:
    credential_names: ClassVar[tuple[str, ...]] = ("token", "serial_number")

    credentials: Credentials
    state: ClientState

    def fetch_flows(self, now: datetime) -> PowerFlows:
        body = post_json(
            settings.SOLAX_URL + PATH,
            {"wifiSn": self.credentials["serial_number"]},
            {"tokenId": self.credentials["token"]},
        ).json()
        if not body["success"]:
            # The body can echo the token, so only its code is reported.
            raise build_error(classify_failure(body), f"SolaX returned code {body.get('code')}.")
        return parse_flows(body["result"], now)


def classify_failure(body: dict[str, Any]) -> Failure:
    if body.get("exception") == "no auth!":
        return Failure.SERIAL_NUMBER
    return FAILURES_BY_CODE.get(body.get("code", 0), Failure.UNREACHABLE)


def parse_flows(result: dict[str, Any], now: datetime) -> PowerFlows:
    # An absent meter or battery can be reported as zeros instead of nulls.
    has_meter = has_nonzero_value(result, "feedinpower", "feedinenergy", "consumeenergy")
    has_battery = has_nonzero_value(result, "soc", "batPower")
    grid_w = read_number(result, "feedinpower", scale=-1) if has_meter else None
    input_powers_w = (read_number(result, name) for name in PV_INPUT_NAMES)
    time_text = result.get("utcDateTime")
    return PowerFlows(
        ts=datetime.fromisoformat(time_text) if time_text else now,
        # An unused input is null.
        pv_w=sum_if_known(power_w for power_w in input_powers_w if power_w is not None),
        load_w=calculate_load_w(read_number(result, "acpower"), grid_w),
        grid_w=grid_w,
        battery_pct=read_percent(result, "soc") if has_battery else None,
    )


def has_nonzero_value(result: dict[str, Any], *names: str) -> bool:
    return any(read_number(result, name) for name in names)
