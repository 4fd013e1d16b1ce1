from datetime import datetime

from django.urls import URLPattern, URLResolver, include, path

from dev.demo.alerts import seed_alerts
from tarifaro.accounts.models import User

# Served under /fakes/.
urlpatterns: list[URLPattern | URLResolver] = [
    path("id-provider/", include("dev.fakes.id_provider")),
]


def seed_once(user: User, now: datetime) -> None:
    """Runs once, after the demo user's supplies are seeded."""


def seed_on_start(now: datetime) -> None:
    """Runs on every `npm run dev`."""
    seed_alerts(now)
