"""Runs a home battery by hour. It charges only from surplus and discharges only to the home."""

from dataclasses import dataclass

import numpy as np

from tarifaro.pricing.arrays import FloatArray

# Applies to charging and again to discharging, which gives a round trip of 90%.
ONE_WAY_EFFICIENCY = 0.95
MAX_POWER_KW_PER_KWH = 0.5


@dataclass(frozen=True)
class BatteryRun:
    """`grid_kwh` is positive for import. `stored_kwh` is the charge at the end of each hour."""

    grid_kwh: FloatArray
    stored_kwh: FloatArray


def run_battery(net_load_kwh: FloatArray, capacity_kwh: float) -> BatteryRun:
    """Start empty. `net_load_kwh` is load minus production, and `capacity_kwh` is usable."""
    limit_kwh = capacity_kwh * MAX_POWER_KW_PER_KWH
    requested_kwh = np.clip(-net_load_kwh, -limit_kwh, limit_kwh)
    # The change in stored energy for each kWh at the battery's terminals.
    storage_ratio = np.where(requested_kwh > 0, ONE_WAY_EFFICIENCY, 1 / ONE_WAY_EFFICIENCY)

    levels_kwh = [0.0]
    for change_kwh in (requested_kwh * storage_ratio).tolist():
        levels_kwh.append(min(max(levels_kwh[-1] + change_kwh, 0.0), capacity_kwh))

    stored_kwh = np.array(levels_kwh)
    return BatteryRun(net_load_kwh + np.diff(stored_kwh) / storage_ratio, stored_kwh[1:])
