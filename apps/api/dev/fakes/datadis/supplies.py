"""A supply at the fake Datadis, and its rows in the format of the real responses."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any

import numpy as np

from tarifaro.consumption.readings import HourReading
from tarifaro.pricing.calendar import classify_hours
from tarifaro.pricing.zones import MAINLAND, Zone

Row = dict[str, Any]

DISTRIBUTOR_CODE = "2"
# The meter registers quarter hours, whose peak exceeds the hourly mean.
DEMAND_FACTOR = 1.05


@dataclass
class FakeSupply:
    cups: str
    holder_nif: str
    powers_kw: tuple[float, float] = (4.6, 4.6)
    contract_start: date = date(2020, 1, 1)
    zone: Zone = MAINLAND
    hours: list[HourReading] = field(default_factory=list)

    def list_hours(self, start: datetime, end: datetime) -> list[HourReading]:
        return [hour for hour in self.hours if start <= hour.hour_start < end]

    def build_supply_row(self) -> Row:
        return {
            "cups": self.cups,
            "distributorCode": DISTRIBUTOR_CODE,
            "pointType": 5,
            "validDateFrom": f"{self.contract_start:%Y/%m/%d}",
            "validDateTo": "",
        }

    def build_contract_row(self) -> Row:
        return {
            "cups": self.cups,
            "contractedPowerkW": list(self.powers_kw),
            "startDate": f"{self.contract_start:%Y/%m/%d}",
            "endDate": "",
        }

    def build_hour_row(self, hour: HourReading) -> Row:
        return self.build_label(hour) | {
            "consumptionKWh": hour.import_kwh,
            "surplusEnergyKWh": hour.export_kwh,
            "obtainMethod": "Estimada" if hour.is_estimated else "Real",
        }

    def build_demand_rows(self, hours: list[HourReading]) -> list[Row]:
        """One row per month and energy period."""
        hours = sorted(hours, key=lambda hour: hour.import_kwh)
        epochs = np.array([hour.hour_start.timestamp() for hour in hours], dtype=np.int64)
        calendar = classify_hours(epochs, self.zone)
        keys = zip(calendar.month.tolist(), calendar.period.tolist(), strict=True)
        peak_hours = dict(zip(keys, hours, strict=True))
        return [
            self.build_label(hour)
            | {"maxPower": round(hour.import_kwh * DEMAND_FACTOR, 3), "period": str(period + 1)}
            for (_, period), hour in peak_hours.items()
        ]

    def build_label(self, hour: HourReading) -> Row:
        """`time` is the end of the hour, from 01:00 to 24:00."""
        start = hour.hour_start.astimezone(self.zone.time_zone)
        return {"cups": self.cups, "date": f"{start:%Y/%m/%d}", "time": f"{start.hour + 1:02}:00"}


@dataclass
class FakeAuthorization:
    holder_nif: str
    cups: str
    end_date: date
    is_cancelled: bool = False

    def is_active(self, today: date) -> bool:
        return not self.is_cancelled and today <= self.end_date

    def build_row(self, requester_nif: str, today: date) -> Row:
        return {
            "ownerDocument": self.holder_nif,
            "requesterDocument": requester_nif,
            "cups": self.cups,
            "status": "VIGENTE" if self.is_active(today) else "CANCELADA",
            "validityDateEnd": f"{self.end_date} 23:59:59.0",
        }
