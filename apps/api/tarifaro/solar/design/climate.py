"""The monthly climate of each province capital. docs/solar.md gives the source."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from tarifaro.pricing.arrays import FloatArray

CLIMATE_PATH = Path(__file__).parent / "data" / "climate.csv"


@dataclass(frozen=True)
class Climate:
    """The arrays run from January to December. Irradiation is global horizontal, per month."""

    latitude: float
    longitude: float
    irradiation_kwh_per_m2: FloatArray
    temperature_c: FloatArray


@cache
def read_climates() -> dict[str, Climate]:
    """Key the climates by province, the first two digits of a postcode."""
    with CLIMATE_PATH.open(encoding="utf-8") as file:
        return {
            row["province"]: Climate(
                latitude=float(row["latitude"]),
                longitude=float(row["longitude"]),
                irradiation_kwh_per_m2=parse_months(row["monthly_irradiation_kwh_per_m2"]),
                temperature_c=parse_months(row["monthly_temperature_c"]),
            )
            for row in csv.DictReader(file)
        }


def parse_months(text: str) -> FloatArray:
    return np.array(text.split(), dtype=np.float64)
