"""Models the hourly output of a fixed, unshaded array of crystalline silicon modules."""

import numpy as np
from pvlib import iam, irradiance, pvarray, temperature

from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.solar.design.installation import Installation
from tarifaro.solar.design.typical_year import build_typical_year, find_typical_hour_indexes

GROUND_ALBEDO = 0.2
WIND_SPEED_M_PER_S = 2.0
# Inverter, cabling, soiling and ageing: the default of PVGIS.
SYSTEM_LOSS_RATE = 0.14


def calculate_production_kwh(
    installation: Installation, province: str, hour_starts: IntArray
) -> FloatArray:
    kwh_per_kwp = calculate_yield_kwh_per_kwp(province, installation.tilt, installation.azimuth)
    return installation.kwp * kwh_per_kwp[find_typical_hour_indexes(hour_starts)]


def calculate_yield_kwh_per_kwp(province: str, tilt: float, azimuth: float) -> FloatArray:
    """Return each hour of the typical year."""
    year = build_typical_year(province)
    angles = (tilt, azimuth, year.solar_zenith, year.solar_azimuth)
    plane = irradiance.get_total_irradiance(
        *angles,
        dni=year.dni,
        ghi=year.ghi,
        dhi=year.dhi,
        dni_extra=year.dni_extra,
        airmass=year.airmass,
        albedo=GROUND_ALBEDO,
        model="perez",
    )
    absorbed = plane["poa_direct"] * iam.martin_ruiz(irradiance.aoi(*angles)) + plane["poa_diffuse"]
    module_temperature_c = temperature.faiman(
        plane["poa_global"], year.temperature_c, WIND_SPEED_M_PER_S
    )
    dc_kw = pvarray.huld(absorbed, module_temperature_c, pdc0=1.0, cell_type="csi")
    # Perez gives NaN for an hour without light, and Huld a negative power for a very dim one.
    return np.fmax(dc_kw, 0) * (1 - SYSTEM_LOSS_RATE)
