"""Mocks of the makers' APIs, with bodies in their formats."""

import json

import httpx

SOLAX_CREDENTIALS = {"token": "secret-token-42", "serial_number": "SW12345678"}
SOLAX_REFUSAL = {"success": False, "code": 103, "tokenId": "secret-token-42"}
HUAWEI_CREDENTIALS = {"username": "api", "password": "secret", "server": "eu5", "plant_name": ""}


def build_solax_body(**overrides):
    result = {
        "acpower": 2900.0,
        "feedinpower": 2100.0,
        "feedinenergy": 810.5,
        "consumeenergy": 433.0,
        "soc": 84.0,
        "batPower": 40.0,
        "powerdc1": 1800.0,
        "powerdc2": 1200.0,
        "powerdc3": None,
        "powerdc4": None,
    }
    return {"success": True, "code": 0, "result": result | overrides}


def build_huawei_body(data):
    return {"success": True, "failCode": 0, "data": data}


def mock_huawei(respx_mock, devices, plant_names=("Casa",)):
    """Serve a plant whose `devices` are (type id, values) pairs. Routes are named by path."""

    def list_values(request):
        ids = json.loads(request.content)["devIds"].split(",")
        items = [{"devId": int(text), "dataItemMap": devices[int(text)][1]} for text in ids]
        return httpx.Response(200, json=build_huawei_body(items))

    def add_route(name):
        return respx_mock.post(path__regex=f"/{name}$", name=name)

    plants = [{"plantCode": f"NE={name}", "plantName": name} for name in plant_names]
    listing = [{"id": index, "devTypeId": type_id} for index, (type_id, _) in enumerate(devices)]
    add_route("login").respond(json=build_huawei_body(None), headers={"xsrf-token": "token-1"})
    add_route("stations").respond(json=build_huawei_body({"list": plants}))
    add_route("getDevList").respond(json=build_huawei_body(listing))
    add_route("getDevRealKpi").mock(side_effect=list_values)
