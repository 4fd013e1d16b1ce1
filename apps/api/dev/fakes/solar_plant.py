"""The flows of a fake 4 kWp plant with a battery, as a function of time."""

import math
from datetime import datetime, timedelta

from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID
from tarifaro.solar.inverters.protocol import PowerFlows

STEP = timedelta(minutes=5)
STEP_HOURS = STEP / timedelta(hours=1)
PEAK_PV_W = 3300
BATTERY_CAPACITY_WH = 10_000
BATTERY_RESERVE_WH = 1000
MAX_BATTERY_POWER_W = 1200
MIDNIGHT_CHARGE_WH = 5500
# The clock hour and the added watts of breakfast, lunch and dinner.
LOAD_PEAKS = [(7.7, 1100), (14.2, 1500), (21.0, 1700)]


def simulate_day(now: datetime) -> list[PowerFlows]:
    """Return one reading per STEP from local midnight to `now`."""
    day_start = get_day_start(now.astimezone(MADRID).date(), MADRID)
    stored_wh: float = MIDNIGHT_CHARGE_WH
    readings = []
    for index in range((now - day_start) // STEP + 1):
        pv_w, load_w = calculate_pv_w(index * STEP_HOURS), calculate_load_w(index * STEP_HOURS)
        max_charge_w = min(MAX_BATTERY_POWER_W, (BATTERY_CAPACITY_WH - stored_wh) / STEP_HOURS)
        max_discharge_w = min(MAX_BATTERY_POWER_W, (stored_wh - BATTERY_RESERVE_WH) / STEP_HOURS)
        charge_w = min(max(pv_w - load_w, -max_discharge_w), max_charge_w)
        stored_wh += charge_w * STEP_HOURS
        grid_w = round(load_w + charge_w - pv_w)
        battery_pct = round(100 * stored_wh / BATTERY_CAPACITY_WH)
        readings.append(PowerFlows(day_start + index * STEP, pv_w, load_w, grid_w, battery_pct))
    return readings


def calculate_pv_w(clock_hour: float) -> int:
    return round(PEAK_PV_W * max(0, 1 - ((clock_hour - 13.5) / 6) ** 2) ** 1.5)


def calculate_load_w(clock_hour: float) -> int:
    peaks_w = sum(watts * math.exp(-4 * (clock_hour - hour) ** 2) for hour, watts in LOAD_PEAKS)
    return round(310 + 60 * math.sin(7 * clock_hour) + peaks_w)
