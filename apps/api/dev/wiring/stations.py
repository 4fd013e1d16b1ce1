from datetime import datetime

from django.urls import URLPattern, URLResolver

from dev.demo.stations.seed import seed_stations
from tarifaro.accounts.models import User

# Served under /fakes/.
urlpatterns: list[URLPattern | URLResolver] = []


def seed_once(user: User, now: datetime) -> None:
    """Runs once, after the demo user's supplies are seeded."""


def seed_on_start(now: datetime) -> None:
    """Runs on every `npm run dev`."""
    seed_stations(now)
