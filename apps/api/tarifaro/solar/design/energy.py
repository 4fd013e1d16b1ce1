"""Applies production and a battery to a home's hours."""

from dataclasses import replace

import numpy as np

from tarifaro.comparisons.reasons import calculate_percent
from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.money import MONTHS_PER_YEAR
from tarifaro.pricing.usage import Usage
from tarifaro.solar.design.battery import run_battery
from tarifaro.solar.design.results import SolarEnergy, SolarMonth

# Removes the floating-point residue of an hour that the battery balances exactly.
KWH_DECIMALS = 9


def apply_installation(usage: Usage, production_kwh: FloatArray, battery_kwh: float) -> Usage:
    """Return what the meter would have recorded. Existing export adds to the new production."""
    net_load_kwh = usage.import_kwh - usage.export_kwh - production_kwh
    grid_kwh = run_battery(net_load_kwh, battery_kwh).grid_kwh.round(KWH_DECIMALS)
    return replace(usage, import_kwh=np.maximum(grid_kwh, 0), export_kwh=np.maximum(-grid_kwh, 0))


def summarize_energy(before: Usage, after: Usage, production_kwh: FloatArray) -> SolarEnergy:
    def sum_month(hourly_kwh: FloatArray, month: int) -> float:
        return round(float(hourly_kwh[before.calendar.month == month].sum()), 1)

    annual_kwh = float(production_kwh.sum()) * before.annual_scale
    # A battery can store more of an existing surplus than the new panels add.
    surplus_kwh = max(after.annual_export_kwh - before.annual_export_kwh, 0.0)
    self_consumption_percent = calculate_percent(annual_kwh - surplus_kwh, annual_kwh)
    covered_kwh = before.import_kwh - after.import_kwh
    return SolarEnergy(
        production_kwh=round(annual_kwh, 1),
        surplus_kwh=round(surplus_kwh, 1),
        self_consumption_percent=self_consumption_percent if annual_kwh else None,
        coverage_percent=calculate_percent(covered_kwh.sum(), before.import_kwh.sum()),
        months=[
            SolarMonth(
                month=month,
                production_kwh=sum_month(production_kwh, month),
                consumption_kwh=sum_month(before.import_kwh, month),
                covered_kwh=sum_month(covered_kwh, month),
            )
            for month in range(1, MONTHS_PER_YEAR + 1)
        ],
    )
