"""The development server's fake Datadis. It lives in the cache, to survive a code reload."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, timedelta

from django.core.cache import cache

from dev.demo.consumption import HomeProfile, generate_hours
from dev.fakes.datadis import OPERATOR_NIF, OPERATOR_PASSWORD
from dev.fakes.datadis.server import FakeDatadis
from dev.fakes.datadis.supplies import FakeAuthorization, FakeSupply
from tarifaro.consumption.models import ConsumptionHour, Source
from tarifaro.consumption.readings import HourReading
from tarifaro.supplies.models import Supply

CACHE_KEY = "fake-datadis"
state_lock = threading.Lock()


class GeneratedSupply(FakeSupply):
    """Serves generated hours, except where some are stored, so a sync keeps the demo data."""

    def list_hours(self, start: datetime, end: datetime) -> list[HourReading]:
        has_solar = Supply.objects.filter(cups=self.cups, has_solar=True).exists()
        profile = HomeProfile(annual_kwh=3100, peak_kw=4.2, solar_kwp=3 if has_solar else 0)
        # The generator scales its whole range to the annual mean, so the range is a year.
        generated = generate_hours(profile, end - timedelta(days=365), end)
        stored = ConsumptionHour.objects.filter(
            supply__cups=self.cups, source=Source.METER, hour_start__gte=start, hour_start__lt=end
        ).values_list(*HourReading._fields)
        hours = {hour.hour_start: hour for hour in [*generated, *map(HourReading._make, stored)]}
        return [hour for hour in hours.values() if hour.hour_start >= start]


@contextmanager
def open_fake_datadis() -> Iterator[FakeDatadis]:
    with state_lock:
        datadis = cache.get(CACHE_KEY) or FakeDatadis(OPERATOR_NIF, OPERATOR_PASSWORD)
        yield datadis
        cache.set(CACHE_KEY, datadis, timeout=None)


def authorize_operator(supply: Supply, holder_nif: str, end_date: date) -> None:
    """Register `supply` under `holder_nif`, with one authorization."""
    powers_kw = (float(supply.power_p1_kw or 0), float(supply.power_p2_kw or 0))
    with open_fake_datadis() as datadis:
        datadis.supplies = [other for other in datadis.supplies if other.cups != supply.cups]
        datadis.supplies.append(
            GeneratedSupply(supply.cups, holder_nif, powers_kw, zone=supply.zone)
        )
        datadis.authorizations = [
            *(other for other in datadis.authorizations if other.cups != supply.cups),
            FakeAuthorization(holder_nif, supply.cups, end_date),
        ]
