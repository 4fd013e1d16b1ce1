from datetime import timedelta

import httpx
import pytest

from tarifaro.consumption.models import Source
from tarifaro.solar.live.polling import poll_if_due
from tarifaro.solar.live.selectors import get_solar_live
from tarifaro.solar.models import SolarLink
from tests.factories import NOW, create_hours
from tests.solar.maker_mocks import SOLAX_REFUSAL, build_solax_body


@pytest.fixture
def poll_at(supply, post_link, solax):
    """Link at NOW. The function polls at each of `minutes` after it and returns the state."""
    post_link()
    solax.reset()

    def poll_at_minutes(*minutes):
        for minute in minutes:
            poll_if_due(supply.id, NOW + timedelta(minutes=minute))
        return get_solar_live(supply, NOW + timedelta(minutes=minutes[-1])).link

    return poll_at_minutes


def test_inverter_is_polled_once_every_five_minutes(poll_at, solax):
    poll_at(1, 4, 5, 5, 6, 9, 10)

    assert solax.call_count == 2


def test_refusal_stops_the_polling(poll_at, solax):
    solax.respond(json=SOLAX_REFUSAL)

    assert poll_at(5, 10, 15).status == "auth_failed"
    assert solax.call_count == 1


def test_refusal_is_logged_without_the_token(poll_at, solax, caplog):
    solax.respond(json=SOLAX_REFUSAL)

    poll_at(5)

    assert "code 103" in caplog.text
    assert "secret-token-42" not in caplog.text


def test_unreachable_maker_keeps_the_last_reading(poll_at, solax):
    solax.mock(side_effect=httpx.ConnectTimeout)

    link = poll_at(5)

    assert (link.status, link.last_reading.ts) == ("unreachable", NOW)


def test_polling_recovers_after_an_outage(poll_at, solax):
    solax.mock(side_effect=[httpx.ConnectTimeout, httpx.Response(200, json=build_solax_body())])

    assert poll_at(5, 10).status == "ok"


def test_refusal_of_replaced_credentials_is_discarded(poll_at, solax):
    def relink_and_refuse(request):
        SolarLink.objects.update(polled_at=NOW + timedelta(minutes=5, seconds=1))
        return httpx.Response(200, json=SOLAX_REFUSAL)

    solax.mock(side_effect=relink_and_refuse)

    assert poll_at(5).status == "ok"


def test_repeated_upload_keeps_its_time(poll_at, solax):
    solax.respond(json=build_solax_body(utcDateTime="2027-01-08T10:00:00Z"))

    assert poll_at(5, 10, 20).last_reading.ts == NOW


def test_old_readings_are_deleted(poll_at):
    poll_at(3 * 24 * 60)

    assert SolarLink.objects.get().readings.count() == 1


def test_fully_covered_hour_becomes_inverter_consumption(poll_at, supply):
    poll_at(*range(5, 95, 5))

    hours = supply.hours.values_list("hour_start", "source", "import_kwh", "export_kwh")
    assert list(hours) == [(NOW, "inverter", 0, 2.1)]


def test_inverter_hours_stay_out_of_the_comparison(poll_at, client, supply, regulated_rates):
    create_hours(supply, day_count=30)
    poll_at(*range(5, 65, 5))

    comparison = client.post("/comparisons", {"supply_id": supply.id}).json()

    assert supply.hours.filter(source=Source.INVERTER).count() == 1
    assert comparison["window"]["hour_count"] == 720
