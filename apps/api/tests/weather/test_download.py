from datetime import date, timedelta

import httpx
import jwt
import pytest

from tarifaro.weather.download import download_weather
from tarifaro.weather.models import DailyTemperature, WeatherStation
from tarifaro.weather.tasks import download_recent_weather
from tests.factories import NOW
from tests.weather.files import DAY, STATION, build_file

START, END = date(2026, 12, 1), date(2026, 12, 2)


def build_envelope(name, host="aemet.test"):
    return httpx.Response(200, json={"estado": 200, "datos": f"https://{host}/sh/{name}"})


@pytest.fixture(autouse=True)
def daily_route(db, settings, respx_mock):
    settings.AEMET_URL, settings.AEMET_API_KEY = "https://aemet.test/api", "key"
    respx_mock.get("https://aemet.test/sh/inventory").respond(content=build_file(STATION))
    respx_mock.get("https://aemet.test/sh/days").respond(content=build_file(DAY))
    respx_mock.get(path__regex="inventario").mock(return_value=build_envelope("inventory"))
    route = respx_mock.get(path__regex="diarios", headers={"api_key": "key"})
    return route.mock(return_value=build_envelope("days"))


def test_task_imports_the_inventory_and_recent_days():
    download_recent_weather()

    assert (WeatherStation.objects.count(), DailyTemperature.objects.count()) == (1, 1)


def test_task_downloads_nothing_without_a_url(settings, respx_mock):
    settings.AEMET_URL = ""

    download_recent_weather()

    assert respx_mock.calls.call_count == 0


def test_long_range_is_requested_in_spans_of_14_days(daily_route):
    download_weather(START, date(2026, 12, 16))

    assert daily_route.call_count == 2
    assert "2026-12-15T00:00:00UTC/fechafin/2026-12-15T" in daily_route.calls.last.request.url.path


def test_refused_key_in_a_200_response_is_a_failure(daily_route):
    daily_route.respond(json={"estado": 401})

    [failure] = download_weather(START, END)

    assert failure.endswith("AEMET refused AEMET_API_KEY.")


def test_range_without_data_is_no_failure(daily_route):
    daily_route.respond(json={"estado": 404})

    assert download_weather(START, END) == []


def test_throttled_request_is_retried(daily_route, monkeypatch):
    monkeypatch.setattr("tarifaro.weather.download.THROTTLE_DELAY_SECONDS", 0)
    daily_route.side_effect = [httpx.Response(429), build_envelope("days")]

    download_weather(START, END)

    assert DailyTemperature.objects.count() == 1


def test_data_url_on_another_host_is_not_followed(daily_route, respx_mock):
    other_route = respx_mock.get(host="other.test")
    daily_route.mock(return_value=build_envelope("days", host="other.test"))

    failures = download_weather(START, END)

    assert (len(failures), other_route.call_count) == (1, 0)


def test_operator_is_warned_before_the_key_expires(settings, caplog, respx_mock):
    settings.AEMET_API_KEY = jwt.encode({"exp": NOW + timedelta(days=10)}, None, algorithm="none")
    respx_mock.get(path__regex="diarios").respond(404)

    download_recent_weather()

    assert "AEMET_API_KEY expires on 2027-01-18" in caplog.text


def test_log_omits_a_key_that_httpx_quotes(daily_route, caplog):
    daily_route.side_effect = httpx.LocalProtocolError("Illegal header value b'secret-key\\n'")

    download_recent_weather()

    assert "LocalProtocolError" in caplog.text
    assert "secret-key" not in caplog.text
