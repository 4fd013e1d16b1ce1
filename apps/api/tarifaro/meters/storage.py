"""Stores what a sync read. Each function is one transaction, and fails after a revocation."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import get_month_range
from tarifaro.consumption.readings import HourReading
from tarifaro.consumption.services import store_hours
from tarifaro.meters.locks import lock_link
from tarifaro.meters.models import MaximumDemand, MeterLink
from tarifaro.pricing.calendar import SECONDS_PER_HOUR
from tarifaro.supplies.models import Supply


def store_month_hours(
    link: MeterLink, month: date, hours: list[HourReading], now: datetime
) -> bool:
    """Store those of `hours` that lie in `month`. Return whether they cover all of it."""
    time_zone = link.supply.zone.time_zone
    start, end = get_month_range(month).get_instants(time_zone)
    month_hours = [hour for hour in hours if start <= hour.hour_start < min(end, now)]
    with lock_link(link):
        if month_hours:
            store_hours(
                link.supply, clear_pending_export(month_hours, time_zone), Source.METER, now
            )
    return len(month_hours) * SECONDS_PER_HOUR == (end - start).total_seconds()


def clear_pending_export(hours: list[HourReading], time_zone: ZoneInfo) -> list[HourReading]:
    """Surplus reads 0 until it arrives, so the export of a day without any is unknown."""

    def get_day(hour: HourReading) -> date:
        return hour.hour_start.astimezone(time_zone).date()

    export_days = {get_day(hour) for hour in hours if hour.export_kwh}
    return [
        hour if get_day(hour) in export_days else hour._replace(export_kwh=None) for hour in hours
    ]


def store_maximum_demand(
    link: MeterLink, month: date, p1_kw: float | None, p2_kw: float | None
) -> None:
    demands = {"demand_p1_kw": p1_kw, "demand_p2_kw": p2_kw}
    if known_demands := {name: demand for name, demand in demands.items() if demand}:
        with lock_link(link):
            MaximumDemand.objects.update_or_create(
                supply=link.supply, month=month, defaults=known_demands
            )


def store_contracted_power(link: MeterLink, p1_kw: Decimal, p2_kw: Decimal, now: datetime) -> None:
    """The distributor's record replaces a power that was typed or taken from an old bill."""
    powers = {"power_p1_kw": p1_kw, "power_p2_kw": p2_kw}
    with lock_link(link):
        outdated = Supply.objects.filter(id=link.supply_id).exclude(**powers)
        outdated.update(**powers, data_changed_at=now)
