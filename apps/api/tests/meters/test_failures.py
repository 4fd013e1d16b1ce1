import logging
from datetime import date

import httpx
import pytest
from django.core.management import call_command

from tarifaro.consumption.services import store_hours
from tests.factories import SupplyFactory
from tests.meters.builders import (
    CONSUMPTION,
    HOLDER_NIF,
    build_hours,
    build_rows_response,
    create_linked_supply,
    get_meter_state,
    get_outcome,
    list_distinct_values,
)

pytestmark = pytest.mark.usefixtures("short_history")

# December, and the first two days of January.
HOUR_COUNT = 792


@pytest.fixture(autouse=True)
def recent_hours(meter):
    meter.hours = build_hours(date(2026, 12, 1), day_count=33)


def test_timed_out_month_is_not_retried_within_24_hours(datadis, run_scheduler):
    datadis.stub_response(CONSUMPTION, httpx.ReadTimeout("timed out"), "2026/12")
    run_scheduler()

    run_scheduler(hours=23)

    assert datadis.list_requested_months() == ["2027/01", "2026/12", "2026/11", "2026/10"]


def test_timed_out_month_is_read_after_24_hours(datadis, supply, run_scheduler):
    datadis.stub_response(CONSUMPTION, httpx.ReadTimeout("timed out"), "2026/12")
    run_scheduler()
    datadis.stubs.clear()

    run_scheduler(hours=25)

    assert supply.hours.count() == HOUR_COUNT


@pytest.mark.parametrize("body", ["", "null", "[]", '{"timeCurve": [], "distributorError": []}'])
def test_empty_response_keeps_the_history(datadis, supply, run_scheduler, body):
    run_scheduler()
    datadis.stub_response(CONSUMPTION, httpx.Response(200, text=body), "2026/12")

    run_scheduler(hours=25)

    assert (supply.hours.count(), list_distinct_values(supply)) == (HOUR_COUNT, [(0.5, None)])


def test_month_empty_after_a_supplier_change_is_filled_later(datadis, supply, meter, run_scheduler):
    row = meter.build_supply_row()
    rows = [row | {"cups": supply.cups, "validDateTo": "2026/12/31"}, row]
    datadis.stub_response("get-supplies-v2", build_rows_response("supplies", rows))
    datadis.stub_response(CONSUMPTION, build_rows_response("timeCurve", []), "2027/01")
    run_scheduler()
    assert supply.hours.count() == 744
    datadis.stubs.clear()

    run_scheduler(hours=25)

    assert supply.hours.count() == HOUR_COUNT


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(429),
        httpx.Response(200, text="<html>"),
        build_rows_response("timeCurve", [{"time": None}]),
        build_rows_response("timeCurve", [], failed_distributor_codes=["2"]),
    ],
)
def test_failed_month_leaves_the_others(datadis, supply, run_scheduler, response):
    datadis.stub_response(CONSUMPTION, response, "2027/01")

    run_scheduler()

    assert supply.hours.count() == 744


@pytest.mark.parametrize(
    ("endpoint", "response"),
    [
        ("get-supplies-v2", httpx.Response(503)),
        ("get-supplies-v2", httpx.Response(403, text="403 Forbidden")),
        ("get-supplies-v2", build_rows_response("supplies", [], failed_distributor_codes=["2"])),
        ("list-authorization", httpx.Response(200, text="[]")),
    ],
)
def test_outage_is_not_an_authorization_error(datadis, supply, run_scheduler, endpoint, response):
    datadis.stub_response(endpoint, response)

    run_scheduler()

    assert get_outcome(supply) == ("linked", "datadis_unavailable")


def test_cancelled_authorization_sets_the_error_status(datadis, supply, run_scheduler):
    datadis.authorizations[0].is_cancelled = True

    run_scheduler()

    assert get_outcome(supply) == ("error", "authorization_lost")


def test_authorization_given_for_another_account_is_not_used(datadis, supply, run_scheduler):
    datadis.authorizations[0].end_date = date(2028, 10, 10)

    run_scheduler()

    assert (get_meter_state(supply)["status"], supply.hours.count()) == ("error", 0)


def test_failure_of_one_supply_leaves_the_others(datadis, run_scheduler):
    other_supply = SupplyFactory()
    create_linked_supply(datadis, other_supply, "X1234567L").hours = build_hours(date(2026, 12, 1))
    datadis.authorizations[0].is_cancelled = True

    run_scheduler()

    assert other_supply.hours.count() == 24


def test_revoking_during_a_sync_stores_and_requests_no_more(client, datadis, supply, run_scheduler):
    path = f"/supplies/{supply.id}/meter"
    datadis.stub_response(CONSUMPTION, lambda: client.delete(path), "2026/12")

    run_scheduler()

    assert datadis.list_requested_months() == ["2027/01", "2026/12"]
    assert (get_meter_state(supply)["status"], supply.hours.count()) == ("none", 48)


@pytest.fixture
def killed_sync(run_scheduler, monkeypatch):
    """A sync whose worker exited after writing part of December."""

    def store_and_exit(supply, hours, source, now):
        store_hours(supply, hours[:100], source, now)
        if len(hours) > 100:
            raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr("tarifaro.meters.storage.store_hours", store_and_exit)
        with pytest.raises(SystemExit):
            run_scheduler()


def test_killed_sync_leaves_no_partial_month(supply, killed_sync):
    assert supply.hours.count() == 48


def test_next_sync_completes_a_killed_one(supply, killed_sync, run_scheduler):
    run_scheduler(hours=1)

    assert supply.hours.count() == HOUR_COUNT


def test_refused_operator_login_keeps_the_link(settings, supply, run_scheduler):
    settings.DATADIS_PASSWORD = "wrong"

    run_scheduler()

    assert get_outcome(supply) == ("linked", "datadis_unavailable")


def test_refused_login_is_never_repeated(settings, datadis, run_scheduler):
    create_linked_supply(datadis, SupplyFactory())
    settings.DATADIS_PASSWORD = "wrong"
    run_scheduler()

    run_scheduler(days=3)

    assert datadis.failed_login_count == 1


def test_corrected_password_resumes_the_sync(settings, datadis, supply, run_scheduler):
    settings.DATADIS_PASSWORD = "wrong"
    run_scheduler()
    settings.DATADIS_PASSWORD = datadis.password

    run_scheduler(hours=1)

    assert supply.hours.count() == HOUR_COUNT


def test_reset_command_allows_a_refused_login_again(datadis, supply, run_scheduler):
    datadis.stub_response("login", httpx.Response(403))
    run_scheduler()
    datadis.stubs.clear()

    call_command("reset_datadis_login")
    run_scheduler(hours=1)

    assert supply.hours.count() == HOUR_COUNT


def test_supplies_share_one_login(datadis, run_scheduler):
    create_linked_supply(datadis, SupplyFactory())

    run_scheduler()

    assert len(datadis.list_params("login")) == 1


def test_rejected_token_is_replaced(datadis, supply, run_scheduler):
    datadis.stub_response("get-supplies-v2", httpx.Response(503))
    run_scheduler()
    datadis.stubs.clear()
    datadis.token_expiries.clear()

    run_scheduler(hours=1)

    assert supply.hours.count() == HOUR_COUNT


def test_logs_hold_no_id_number(datadis, run_scheduler, caplog):
    caplog.set_level(logging.INFO)
    datadis.stub_response(CONSUMPTION, httpx.Response(500, text=HOLDER_NIF), "2026/12")

    run_scheduler()

    assert "returned status 500" in caplog.text
    assert HOLDER_NIF not in caplog.text
