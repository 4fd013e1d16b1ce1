"""Combines the devices of a FusionSolar plant into one reading."""

from datetime import datetime
from typing import Any, NamedTuple

from tarifaro.solar.inverters.protocol import PowerFlows
from tarifaro.solar.inverters.responses import (
    WATTS_PER_KW,
    calculate_load_w,
    read_number,
    read_percent,
    sum_if_known,
)

INVERTER_TYPES = (1, 38)
BATTERY_TYPE = 39
POWER_SENSOR_TYPE = 47
EMMA_TYPE = 23070
# Converts active_power to watts of import. The grid meter, type 17, has no confirmed unit.
GRID_SCALES_BY_TYPE = {POWER_SENSOR_TYPE: -1, EMMA_TYPE: WATTS_PER_KW}
READABLE_TYPES = (*INVERTER_TYPES, BATTERY_TYPE, *GRID_SCALES_BY_TYPE)


class DeviceValues(NamedTuple):
    type_id: int
    values: dict[str, Any]


def combine_devices(devices: list[DeviceValues], now: datetime) -> PowerFlows:
    """The API gives no measurement time, so the reading is dated `now`."""
    grid_w = read_grid_w(devices)
    return PowerFlows(
        ts=now,
        pv_w=sum_inverter_power_w(devices, "mppt_power"),
        # active_power is the AC output, which includes battery discharge.
        load_w=calculate_load_w(sum_inverter_power_w(devices, "active_power"), grid_w),
        grid_w=grid_w,
        battery_pct=calculate_mean_battery_pct(devices),
    )


def sum_inverter_power_w(devices: list[DeviceValues], name: str) -> float | None:
    return sum_if_known(
        read_number(values, name, WATTS_PER_KW)
        for type_id, values in devices
        if type_id in INVERTER_TYPES
    )


def read_grid_w(devices: list[DeviceValues]) -> float | None:
    """Every meter measures the same connection, so the first known value serves."""
    powers_w = (
        read_number(values, "active_power", GRID_SCALES_BY_TYPE[type_id])
        for type_id, values in devices
        if type_id in GRID_SCALES_BY_TYPE
    )
    return next((power_w for power_w in powers_w if power_w is not None), None)


def calculate_mean_battery_pct(devices: list[DeviceValues]) -> float | None:
    batteries = [values for type_id, values in devices if type_id == BATTERY_TYPE]
    total_pct = sum_if_known(read_percent(values, "battery_soc") for values in batteries)
    return None if total_pct is None else total_pct / len(batteries)
