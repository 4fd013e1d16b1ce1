"""FoxESS Open API."""

import hashlib
import re
from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar

from django.conf import settings

from tarifaro.solar.inverters.protocol import ClientState, Credentials, PowerFlows
from tarifaro.solar.inverters.responses import (
    WATTS_PER_KW,
    Failure,
    build_error,
    post_json,
    read_number,
    read_percent,
    sum_if_known,
)

PATH = "/op/v1/device/real/query"
FAILURES_BY_CODE = {
    41808: Failure.CREDENTIALS,
    41809: Failure.CREDENTIALS,
    40261: Failure.SERIAL_NUMBER,
    41930: Failure.SERIAL_NUMBER,
    40400: Failure.RATE_LIMIT,
}


@dataclass(repr=False)
class FoxessClient:
    credential_names: ClassVar[tuple[str, ...]] = ("token", "serial_number")

    credentials: Credentials
    state: ClientState

    def fetch_flows(self, now: datetime) -> PowerFlows:
        body = post_json(
            settings.FOXESS_URL + PATH,
            {"sns": [self.credentials["serial_number"]]},
            build_headers(self.credentials["token"], now),
        ).json()
        if code := body["errno"]:
            failure = FAILURES_BY_CODE.get(code, Failure.UNREACHABLE)
            raise build_error(failure, f"FoxESS returned errno {code}.")
        return parse_flows(body["result"][0], now)


def build_headers(token: str, now: datetime) -> dict[str, str]:
    timestamp = str(round(now.timestamp() * 1000))
    # The separator is these four literal characters, not CR LF.
    signature = hashlib.md5(r"\r\n".join([PATH, token, timestamp]).encode()).hexdigest()
    return {"token": token, "timestamp": timestamp, "signature": signature, "lang": "en"}


def parse_flows(device: dict[str, Any], now: datetime) -> PowerFlows:
    values = {item["variable"]: item.get("value") for item in device["datas"]}
    import_w = read_number(values, "gridConsumptionPower", WATTS_PER_KW)
    negated_export_w = read_number(values, "feedinPower", -WATTS_PER_KW)
    return PowerFlows(
        ts=parse_time(device["time"]) if device.get("time") else now,
        pv_w=read_number(values, "pvPower", WATTS_PER_KW),
        load_w=read_number(values, "loadsPower", WATTS_PER_KW),
        grid_w=sum_if_known([import_w, negated_export_w]),
        battery_pct=read_percent(values, "SoC" if "SoC" in values else "SoC_1"),
    )


def parse_time(text: str) -> datetime:
    """Parse `2024-02-26 16:24:04 CET+0100`."""
    return datetime.strptime(re.sub("[A-Z]+", "", text), "%Y-%m-%d %H:%M:%S %z")
