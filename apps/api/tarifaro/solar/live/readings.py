"""Stores an inverter's reading and sends it to the open screens."""

from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from tarifaro.consumption.models import Source
from tarifaro.consumption.selectors import get_newest_hour_start
from tarifaro.consumption.services import store_hours
from tarifaro.core.publishing import publish_message
from tarifaro.solar.inverters.protocol import (
    PowerFlows,
)
from tarifaro.solar.live.coverage import list_covered_hours
from tarifaro.solar.live.selectors import SolarLive, get_solar_live, list_readings
from tarifaro.solar.models import SolarLink, SolarLinkStatus, SolarReading
from tarifaro.supplies.models import Supply

READING_RETENTION = timedelta(days=2)


def get_status(flows: PowerFlows) -> SolarLinkStatus:
    return SolarLinkStatus.UNREACHABLE if flows.is_empty else SolarLinkStatus.OK


def store_reading(link: SolarLink, flows: PowerFlows, now: datetime) -> None:
    if flows.is_empty:
        return
    # A maker repeats its last reading while the inverter uploads no new one.
    reading = SolarReading(link=link, **asdict(flows))
    SolarReading.objects.bulk_create([reading], ignore_conflicts=True)
    link.readings.filter(ts__lt=flows.ts - READING_RETENTION).delete()
    store_covered_hours(link, now)


def store_covered_hours(link: SolarLink, now: datetime) -> None:
    newest_start = get_newest_hour_start(link.supply, [Source.INVERTER])
    new_hours = [
        hour
        for hour in list_covered_hours(list_readings(link))
        if newest_start is None or hour.hour_start > newest_start
    ]
    if new_hours:
        store_hours(link.supply, new_hours, Source.INVERTER, now)


def publish_live(supply: Supply, now: datetime) -> SolarLive:
    live = get_solar_live(supply, now)
    message = {"type": "solar_live", "live": live}
    transaction.on_commit(lambda: publish_message(build_group_name(supply.id), message))
    return live


def build_group_name(supply_id: UUID) -> str:
    return f"solar.{supply_id}"
