"""Huawei FusionSolar Northbound API."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar

import httpx
from django.conf import settings

from tarifaro.solar.inverters.huawei_devices import (
    INVERTER_TYPES,
    READABLE_TYPES,
    DeviceValues,
    combine_devices,
)
from tarifaro.solar.inverters.protocol import ClientState, Credentials, PowerFlows
from tarifaro.solar.inverters.responses import Failure, build_error, post_json

TOKEN_HEADER = "xsrf-token"
TOKEN_EXPIRED_CODES = (305, 306)
FAILURES_BY_CODE = {
    **dict.fromkeys([20001, 20002, 20003, 20400, 20403], Failure.CREDENTIALS),
    **dict.fromkeys([401, 20056], Failure.PERMISSION),
    **dict.fromkeys([407, 429, 20618], Failure.RATE_LIMIT),
}


@dataclass(repr=False)
class HuaweiClient:
    """`state` keeps the token and the device list, because both calls have small quotas."""

    credential_names: ClassVar[tuple[str, ...]] = ("username", "password", "server", "plant_name")

    credentials: Credentials
    state: ClientState

    def fetch_flows(self, now: datetime) -> PowerFlows:
        if "devices" not in self.state:
            self.state["devices"] = self.fetch_devices()
        type_ids = sorted({device["type_id"] for device in self.state["devices"]})
        devices = [device for type_id in type_ids for device in self.fetch_values(type_id)]
        return combine_devices(devices, now)

    def fetch_devices(self) -> list[dict[str, int]]:
        devices = self.fetch_data("/getDevList", {"stationCodes": self.fetch_plant_code()})
        if not any(device["devTypeId"] in INVERTER_TYPES for device in devices):
            raise build_error(Failure.PERMISSION, "The Huawei plant lists no inverter.")
        return [
            {"id": device["id"], "type_id": device["devTypeId"]}
            for device in devices
            if device["devTypeId"] in READABLE_TYPES
        ]

    def fetch_plant_code(self) -> str:
        plants = self.fetch_data("/stations", {"pageNo": 1})["list"]
        if not plants:
            raise build_error(Failure.PERMISSION, "The Huawei account lists no plant.")
        if name := self.credentials["plant_name"].casefold():
            plants = [plant for plant in plants if plant["plantName"].strip().casefold() == name]
        if len(plants) != 1:
            raise build_error(Failure.PLANT, f"plant_name matches {len(plants)} plants, not 1.")
        return plants[0]["plantCode"]

    def fetch_values(self, type_id: int) -> list[DeviceValues]:
        ids = [str(item["id"]) for item in self.state["devices"] if item["type_id"] == type_id]
        items = self.fetch_data("/getDevRealKpi", {"devIds": ",".join(ids), "devTypeId": type_id})
        # run_state 0 is a disconnected device, whose values are not current.
        values_by_id = {
            str(item["devId"]): item["dataItemMap"]
            for item in items or []
            if item["dataItemMap"].get("run_state") != 0
        }
        return [DeviceValues(type_id, values_by_id.get(device_id, {})) for device_id in ids]

    def fetch_data(self, path: str, parameters: dict[str, Any]) -> Any:
        if "token" not in self.state:
            self.renew_token()
        body = self.send_request(path, parameters).json()
        if body.get("failCode") in TOKEN_EXPIRED_CODES:
            self.renew_token()
            body = self.send_request(path, parameters).json()
        check_success(body, path)
        return body["data"]

    def renew_token(self) -> None:
        self.state.pop("token", None)
        response = self.send_request(
            "/login",
            {"userName": self.credentials["username"], "systemCode": self.credentials["password"]},
        )
        check_success(response.json(), "/login")
        self.state["token"] = response.headers[TOKEN_HEADER]

    def send_request(self, path: str, parameters: dict[str, Any]) -> httpx.Response:
        base_url = settings.HUAWEI_URL.format(server=self.credentials["server"])
        headers = {TOKEN_HEADER: self.state["token"]} if "token" in self.state else {}
        return post_json(base_url + path, parameters, headers)


def check_success(body: dict[str, Any], path: str) -> None:
    if not body.get("success"):
        code = body["failCode"]
        failure = FAILURES_BY_CODE.get(code, Failure.UNREACHABLE)
        raise build_error(failure, f"Huawei {path} returned failCode {code}.")
