"""Fake Huawei, SolaX and FoxESS clouds. Each accepts FAKE_CREDENTIAL in every credential field."""

import json
from dataclasses import asdict
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt

from dev.fakes.solar_plant import simulate_day
from tarifaro.solar.inverters import foxess, solax

FAKE_CREDENTIAL = "demo"
HUAWEI_TOKEN = "fake-huawei-token"
HUAWEI_DEVICE_TYPES = (38, 39, 47, 62)


def get_current_flows() -> dict[str, Any]:
    flows = asdict(simulate_day(timezone.now())[-1])
    return flows | {"output_w": flows["load_w"] - flows["grid_w"]}


@csrf_exempt
def serve_solax(request: HttpRequest) -> JsonResponse:
    if request.headers.get("tokenId") != FAKE_CREDENTIAL:
        return JsonResponse({"success": False, "exception": "token invalid!", "code": 103})
    if json.loads(request.body)["wifiSn"].lower() != FAKE_CREDENTIAL:
        return JsonResponse({"success": False, "exception": "no auth!", "code": 1003})
    flows = get_current_flows()
    result = {
        "utcDateTime": flows["ts"],
        "powerdc1": flows["pv_w"],
        "acpower": flows["output_w"],
        "feedinpower": -flows["grid_w"],
        "feedinenergy": 5200,
        "soc": flows["battery_pct"],
    }
    return JsonResponse({"success": True, "code": 0, "result": result})


@csrf_exempt
def serve_foxess(request: HttpRequest) -> JsonResponse:
    if request.headers.get("token") != FAKE_CREDENTIAL:
        return JsonResponse({"errno": 41809})
    if json.loads(request.body)["sns"][0].lower() != FAKE_CREDENTIAL:
        return JsonResponse({"errno": 41930})
    flows = get_current_flows()
    # This plant has no battery, so the grid takes the whole difference.
    powers_w = {
        "pvPower": flows["pv_w"],
        "loadsPower": flows["load_w"],
        "gridConsumptionPower": max(0, flows["load_w"] - flows["pv_w"]),
        "feedinPower": max(0, flows["pv_w"] - flows["load_w"]),
    }
    items = [{"variable": name, "value": watts / 1000} for name, watts in powers_w.items()]
    time_text = f"{timezone.localtime(flows['ts']):%Y-%m-%d %H:%M:%S %Z%z}"
    return JsonResponse({"errno": 0, "result": [{"time": time_text, "datas": items}]})


@csrf_exempt
def serve_huawei_login(request: HttpRequest) -> JsonResponse:
    if json.loads(request.body) != {"userName": FAKE_CREDENTIAL, "systemCode": FAKE_CREDENTIAL}:
        return JsonResponse({"success": False, "failCode": 20001})
    return JsonResponse({"success": True, "failCode": 0}, headers={"xsrf-token": HUAWEI_TOKEN})


@csrf_exempt
def serve_huawei_data(request: HttpRequest, operation: str) -> JsonResponse:
    if request.headers.get("xsrf-token") != HUAWEI_TOKEN:
        return JsonResponse({"failCode": 305})
    data = build_huawei_data(operation, json.loads(request.body))
    return JsonResponse({"success": True, "failCode": 0, "data": data})


def build_huawei_data(operation: str, parameters: dict[str, Any]) -> Any:
    if operation == "stations":
        return {"list": [{"plantCode": "NE=1", "plantName": "Casa"}]}
    if operation == "getDevList":
        return [{"id": type_id, "devTypeId": type_id} for type_id in HUAWEI_DEVICE_TYPES]
    flows = get_current_flows()
    values_by_type = {
        38: {"mppt_power": flows["pv_w"] / 1000, "active_power": flows["output_w"] / 1000},
        39: {"battery_soc": flows["battery_pct"]},
        47: {"active_power": -flows["grid_w"]},
    }
    type_id = parameters["devTypeId"]
    return [{"devId": type_id, "dataItemMap": values_by_type[type_id]}]


urlpatterns = [
    path(f"solax{solax.PATH}", serve_solax),
    path(f"foxess{foxess.PATH}", serve_foxess),
    path("huawei/login", serve_huawei_login),
    path("huawei/<str:operation>", serve_huawei_data),
]
