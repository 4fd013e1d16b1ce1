from datetime import date
from decimal import Decimal

import pytest
from django.core.management import CommandError, call_command

from tarifaro.tariffs.models import MarketPrice
from tarifaro.tariffs.tasks import download_recent_prices
from tests.tariffs.price_files import build_omie_file, build_pvpc_file, build_surplus_file

DAY = date(2027, 1, 2)


def test_nothing_is_downloaded_without_a_configured_url(respx_mock):
    download_recent_prices()

    assert respx_mock.calls.call_count == 0


@pytest.mark.parametrize(("second_revision_status", "expected"), [(200, "0.06"), (404, "0.05")])
def test_backfill_takes_the_highest_omie_revision(
    db, settings, respx_mock, second_revision_status, expected
):
    settings.OMIE_URL = "https://omie.test"
    respx_mock.get(params__contains={"filename": "marginalpdbc_20270102.1"}).respond(
        content=build_omie_file(DAY, [50] * 24)
    )
    respx_mock.get(params__contains={"filename": "marginalpdbc_20270102.2"}).respond(
        second_revision_status, content=build_omie_file(DAY, [60] * 24)
    )

    call_command("backfill_market_prices", "2027-01-02", "2027-01-02")

    assert MarketPrice.objects.first().wholesale == Decimal(expected)


def test_backfill_reports_a_failed_day_and_imports_the_next(db, settings, respx_mock):
    settings.ESIOS_URL = "https://esios.test"
    respx_mock.get(params__contains={"date": "2027-01-01"}).respond(403)
    respx_mock.get(params__contains={"date": "2027-01-02"}).respond(
        content=build_pvpc_file(DAY, [100] * 24)
    )

    with pytest.raises(CommandError, match="pvpc 2027-01-01"):
        call_command("backfill_market_prices", "2027-01-01", "2027-01-02")

    assert MarketPrice.objects.count() == 24


def test_surplus_price_is_downloaded_with_the_token(db, settings, respx_mock):
    settings.ESIOS_URL, settings.ESIOS_TOKEN = "https://esios.test", "token"
    respx_mock.get(path="/archives/70/download_json").respond(json={"message": "No values"})
    respx_mock.get(path="/indicators/1739", headers={"x-api-key": "token"}).respond(
        content=build_surplus_file(DAY, [-1.45] * 24)
    )

    call_command("backfill_market_prices", "2027-01-02", "2027-01-02")

    assert MarketPrice.objects.first().surplus == Decimal("-0.00145")
