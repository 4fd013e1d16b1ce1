import httpx
import pytest

from dev.demo.stations.files import (
    build_fuel_file,
    build_fuel_row,
    build_site,
    generate_charger_file,
)
from tarifaro.stations.models import Station
from tarifaro.stations.tasks import download_chargers, download_fuel_prices
from tests.stations.imports import import_sites

pytestmark = pytest.mark.django_db

URL = "https://publisher.test/file"
CHARGER_FILE = b"".join(generate_charger_file([build_site(site_id="B2")]))


def test_nothing_is_downloaded_without_a_url(respx_mock):
    download_fuel_prices()
    download_chargers()

    assert respx_mock.calls.call_count == 0


def test_fuel_task_imports_the_json_file(settings, respx_mock):
    settings.FUEL_PRICES_URL = URL
    route = respx_mock.get(URL, headers={"Accept": "application/json"})
    route.respond(content=build_fuel_file([build_fuel_row({})]))

    download_fuel_prices()

    assert Station.objects.get().name == "Petrofaro"


def test_charger_task_imports_the_xml_file(settings, respx_mock):
    settings.CHARGERS_URL = URL
    respx_mock.get(URL).respond(content=CHARGER_FILE)

    download_chargers()

    assert Station.objects.get().external_id == "B2"


@pytest.mark.parametrize(
    "outcome", [httpx.Response(502), httpx.Response(200, text="<html/>"), httpx.ReadTimeout]
)
def test_failed_download_is_logged_and_keeps_the_data(settings, respx_mock, caplog, outcome):
    import_sites(build_site())
    settings.CHARGERS_URL = URL
    respx_mock.get(URL).mock(side_effect=[outcome])

    download_chargers()

    assert Station.objects.get().external_id == "A1"
    assert f"Station download from {URL} failed" in caplog.text


def test_response_past_the_size_limit_is_refused(settings, respx_mock, caplog, monkeypatch):
    monkeypatch.setattr("tarifaro.stations.download.MAX_FILE_SIZE_BYTES", 100)
    settings.CHARGERS_URL = URL
    respx_mock.get(URL).respond(content=CHARGER_FILE)

    download_chargers()

    assert "The response exceeds 100 bytes." in caplog.text
