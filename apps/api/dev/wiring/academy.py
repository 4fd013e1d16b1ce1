from datetime import datetime

from django.urls import URLPattern, URLResolver, path

from dev.demo.academy import seed_academy, seed_support
from dev.fakes.telegram import render_chat
from tarifaro.accounts.models import User

# Served under /fakes/.
urlpatterns: list[URLPattern | URLResolver] = [path("telegram", render_chat)]


def seed_once(user: User, now: datetime) -> None:
    """Runs once, after the demo user's supplies are seeded."""
    seed_academy(user)
    seed_support(user, now)


def seed_on_start(now: datetime) -> None:
    """Runs on every `npm run dev`."""
