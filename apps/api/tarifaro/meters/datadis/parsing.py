"""Parses the rows of Datadis responses. A malformed row raises one of PARSING_ERRORS."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from stdnum.es import nif

from tarifaro.core.cells import parse_date
from tarifaro.meters.models import MAX_DEMAND_KW
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import MAX_POWER_KW, MIN_POWER_KW

Row = dict[str, Any]

PARSING_ERRORS = (ArithmeticError, AttributeError, KeyError, TypeError, ValueError)
# Datadis reports demand by energy period. Power period P1 spans the first two.
DEMAND_PERIODS_P1 = ("1", "2")
DEMAND_PERIODS_P2 = ("3",)


@dataclass(frozen=True)
class Authorization:
    holder_nif: str
    requester_nif: str
    base_cups: str
    end_date: date | None
    is_active: bool


@dataclass(frozen=True)
class SupplyPoint:
    """Data calls must spell `cups` as Datadis lists it."""

    cups: str
    distributor_code: str
    point_type: int


def parse_authorizations(rows: list[Row]) -> list[Authorization]:
    return [
        Authorization(
            holder_nif=nif.compact(row["ownerDocument"]),
            requester_nif=nif.compact(row["requesterDocument"]),
            base_cups=get_base_cups(row["cups"] or ""),
            end_date=parse_date(row["validityDateEnd"]) if row["validityDateEnd"] else None,
            is_active=row["status"] == "VIGENTE",
        )
        for row in rows
    ]


def parse_supply_point(rows: list[Row], cups: str) -> SupplyPoint | None:
    row = find_latest_row(rows, cups, "validDateTo")
    if row is None:
        return None
    return SupplyPoint(row["cups"], str(row["distributorCode"]), int(row["pointType"]))


def parse_contracted_power(rows: list[Row], cups: str) -> tuple[Decimal, Decimal] | None:
    """Return the kW of P1 and P2, or None unless an open-ended 2.0TD contract is listed."""
    row = find_latest_row(rows, cups, "endDate")
    if row is None or row["endDate"]:
        return None
    powers = [round(Decimal(str(power)), 3) for power in row["contractedPowerkW"] or []]
    if len(powers) != 2 or not all(MIN_POWER_KW <= power <= MAX_POWER_KW for power in powers):
        return None
    return powers[0], powers[1]


def find_latest_row(rows: list[Row], cups: str, end_key: str) -> Row | None:
    """Return the open-ended row of `cups`, or else the one whose `end_key` is latest."""
    own_rows = [row for row in rows if get_base_cups(row["cups"] or "") == get_base_cups(cups)]
    return max(
        own_rows,
        key=lambda row: parse_date(row[end_key]) if row[end_key] else date.max,
        default=None,
    )


def parse_maximum_demand(rows: list[Row], month: date) -> tuple[float | None, float | None]:
    """Return the kW of power periods P1 and P2 in `month`."""
    month_rows = [row for row in rows if parse_date(row["date"]).replace(day=1) == month]

    def find_maximum(periods: tuple[str, ...]) -> float | None:
        demands = [
            float(row["maxPower"] or 0) for row in month_rows if str(row["period"]) in periods
        ]
        return max((demand for demand in demands if 0 < demand <= MAX_DEMAND_KW), default=None)

    return find_maximum(DEMAND_PERIODS_P1), find_maximum(DEMAND_PERIODS_P2)
