from datetime import datetime

from django.urls import URLPattern, URLResolver, include, path

from dev.demo.solar import seed_solar_link, seed_solar_readings
from tarifaro.accounts.models import User

# Served under /fakes/.
urlpatterns: list[URLPattern | URLResolver] = [path("", include("dev.fakes.inverters"))]


def seed_once(user: User, now: datetime) -> None:
    """Runs once, after the demo user's supplies are seeded."""
    seed_solar_link(user, now)


def seed_on_start(now: datetime) -> None:
    """Runs on every `npm run dev`."""
    seed_solar_readings(now)
