from datetime import datetime

from django.urls import URLPattern, URLResolver, include, path

from dev.demo.meters import seed_authorizations, seed_meter_link
from dev.demo.weather import seed_weather
from tarifaro.accounts.models import User

# Served under /fakes/.
urlpatterns: list[URLPattern | URLResolver] = [path("datadis/", include("dev.fakes.datadis.urls"))]


def seed_once(user: User, now: datetime) -> None:
    """Runs once, after the demo user's supplies are seeded."""
    seed_meter_link(user, now)


def seed_on_start(now: datetime) -> None:
    """Runs on every `npm run dev`."""
    seed_authorizations()
    seed_weather(now)
