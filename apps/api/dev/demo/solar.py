import json
from dataclasses import asdict
from datetime import datetime

from dev.fakes.inverters import FAKE_CREDENTIAL
from dev.fakes.solar_plant import simulate_day
from dev.logins import DEMO_EMAIL
from tarifaro.accounts.models import User
from tarifaro.solar.inverters.makers import Maker
from tarifaro.solar.live.polling import POLL_INTERVAL
from tarifaro.solar.models import SolarLink, SolarReading

CREDENTIALS = {
    "username": FAKE_CREDENTIAL,
    "password": FAKE_CREDENTIAL,
    "server": "eu5",
    "plant_name": "",
}


def seed_solar_link(user: User, now: datetime) -> None:
    SolarLink.objects.create(
        supply=user.supplies.get(has_solar=True),
        maker=Maker.HUAWEI,
        credentials=json.dumps(CREDENTIALS),
        polled_at=now - POLL_INTERVAL,
    )


def seed_solar_readings(now: datetime) -> None:
    """Fill today's chart, as if the demo user had kept the screen open since midnight."""
    readings = [
        SolarReading(link=link, **asdict(flows))
        for link in SolarLink.objects.filter(supply__user__email=DEMO_EMAIL)
        for flows in simulate_day(now)
    ]
    SolarReading.objects.bulk_create(readings, ignore_conflicts=True)
