from datetime import timedelta
from unittest.mock import Mock

import pytest

from tarifaro.alerts.models import Alert
from tarifaro.alerts.services import saves_at_least
from tarifaro.alerts.tasks import start_nightly_comparison
from tarifaro.tariffs.models import MarketPrice
from tests.factories import TariffFactory, create_market_prices

pytestmark = pytest.mark.usefixtures("supply")


def test_two_runs_within_a_week_send_exactly_one_alert(cheaper_offer, time_machine):
    start_nightly_comparison()
    time_machine.shift(timedelta(days=6, hours=23))
    start_nightly_comparison()

    assert [round(alert.saving_eur) for alert in Alert.objects.all()] == [45]


def test_run_after_seven_days_sends_another_alert(cheaper_offer, time_machine):
    start_nightly_comparison()
    time_machine.shift(timedelta(days=7))

    start_nightly_comparison()

    assert Alert.objects.count() == 2


def test_each_supply_has_its_own_weekly_limit(cheaper_offer, create_supply):
    create_supply()

    start_nightly_comparison()

    assert Alert.objects.count() == 2


@pytest.mark.parametrize(("threshold_eur", "expected_count"), [(44, 1), (46, 0)])
def test_saving_must_reach_the_threshold(client, cheaper_offer, threshold_eur, expected_count):
    client.patch("/account", {"alert_threshold_eur": threshold_eur})

    start_nightly_comparison()

    assert Alert.objects.count() == expected_count


def test_saving_equal_to_the_threshold_reaches_it():
    assert saves_at_least(Mock(saving_eur=30.0, recent_saving_eur=30.0), 30)


def test_alert_has_the_same_saving_as_home(client, cheaper_offer):
    TariffFactory(energy_price_p1="0.1")

    start_nightly_comparison()

    [summary] = client.get("/summary").json()["supplies"]
    assert Alert.objects.get().saving_eur == summary["best_saving_eur"]


def test_unknown_current_tariff_sends_no_alert(client, supply, cheaper_offer):
    client.patch(f"/supplies/{supply.id}", {"current_tariff_id": None})

    start_nightly_comparison()

    assert not Alert.objects.exists()


@pytest.mark.parametrize(("recent_price", "expected_name"), [("0.1", "PVPC"), ("0.3", "Sin Cuota")])
def test_hourly_offer_must_also_save_at_the_recent_level(
    cheaper_offer, recent_price, expected_name
):
    TariffFactory(name="PVPC", type="regulated", energy_price_p1=0)
    create_market_prices(pvpc="0.1")
    # The supply's readings cover only December, where PVPC stays the cheapest offer.
    MarketPrice.objects.exclude(hour_start__month=12).update(pvpc=recent_price)

    start_nightly_comparison()

    assert Alert.objects.get().tariff.name == expected_name


def test_account_that_awaits_deletion_gets_no_alert(client, cheaper_offer):
    client.post("/account/deletion")

    start_nightly_comparison()

    assert not Alert.objects.exists()
