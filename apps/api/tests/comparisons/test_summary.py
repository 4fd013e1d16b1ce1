from datetime import date, timedelta

import pytest

from tarifaro.comparisons.models import Comparison
from tests.factories import NOW, TariffFactory, create_hours


def get_saving(summary):
    return summary["supplies"][0]["best_saving_eur"]


@pytest.fixture
def first_summary(client, supply, time_machine):
    create_hours(supply, day_count=60, end=date(2026, 12, 20))
    TariffFactory()
    summary = client.get("/summary").json()
    time_machine.shift(timedelta(minutes=1))
    return summary


def test_summary_agrees_with_the_comparison(first_summary, get_comparison):
    assert get_saving(first_summary) == get_comparison()["results"][0]["saving_eur"]


def test_last_month_is_the_latest_complete_one(first_summary):
    assert first_summary["supplies"][0]["last_month"] == "2026-11-01"


def test_fresh_comparison_is_not_recomputed(client, first_summary):
    client.get("/summary")

    assert Comparison.objects.get().run_at == NOW


def test_new_readings_update_the_summary(client, supply, first_summary):
    create_hours(supply, day_count=12, end=date(2027, 1, 1))

    assert client.get("/summary").json()["supplies"][0]["last_month"] == "2026-12-01"


def test_new_offer_updates_the_summary(client, first_summary):
    TariffFactory(energy_price_p1="0.05")

    assert get_saving(client.get("/summary").json()) > get_saving(first_summary)
