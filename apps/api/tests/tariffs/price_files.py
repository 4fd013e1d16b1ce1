"""Builds price files in the publishers' formats. Prices are EUR/MWh."""

import json
from datetime import timedelta

from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID


def build_pvpc_file(day, prices):
    rows = [
        {
            "Dia": f"{day:%d/%m/%Y}",
            "Hora": f"{index:02}-{index + 1:02}",
            "PCB": f"{price},00",
            "CYM": f"{price},50",
        }
        for index, price in enumerate(prices)
    ]
    return json.dumps({"PVPC": rows}).encode()


def build_surplus_file(day, prices):
    start = get_day_start(day, MADRID)
    values = [
        {"value": price, "datetime_utc": f"{start + timedelta(hours=index):%FT%TZ}"}
        for index, price in enumerate(prices)
    ]
    return json.dumps({"indicator": {"id": 1739, "values": values}}).encode()


def build_omie_file(day, prices):
    rows = [f"{day:%Y;%m;%d};{index + 1};999;{price};" for index, price in enumerate(prices)]
    return "\r\n".join(["MARGINALPDBC;", *rows, "*"]).encode()
