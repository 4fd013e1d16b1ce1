from datetime import date, timedelta

import pytest
from django.db import connection

from dev.fakes.datadis.supplies import FakeAuthorization, FakeSupply
from tarifaro.meters.models import MeterLink
from tests.factories import SupplyFactory, build_cups, create_client, get_error_code
from tests.meters.builders import HOLDER_NIF, get_meter_state, get_outcome

pytestmark = pytest.mark.usefixtures("datadis", "short_history")


@pytest.fixture
def request_link(django_capture_on_commit_callbacks):
    def post_link(supply, holder_nif=HOLDER_NIF):
        with django_capture_on_commit_callbacks(execute=True):
            path = f"/supplies/{supply.id}/meter/links"
            return create_client(supply.user).post(path, {"holder_nif": holder_nif})

    return post_link


@pytest.fixture
def earliest_date_choice(monkeypatch):
    monkeypatch.setattr("secrets.choice", min)


def get_end_date(supply):
    return date.fromisoformat(get_meter_state(supply)["link"]["authorization_end"])


def authorize_operator(datadis, cups, end_date, **options):
    datadis.supplies.append(FakeSupply(cups, HOLDER_NIF))
    datadis.authorizations.append(FakeAuthorization(HOLDER_NIF, cups, end_date, **options))


@pytest.mark.parametrize("holder_nif", ["12.345.678-z", "X1234567L"])
def test_dni_and_nie_are_accepted(request_link, supply, holder_nif):
    assert request_link(supply, holder_nif).json()["status"] == "pending"


@pytest.mark.parametrize("holder_nif", ["12345678A", "B00000000", "-", "1234567²A", "X"])
def test_invalid_id_number_is_refused(request_link, supply, holder_nif):
    assert get_error_code(request_link(supply, holder_nif)) == "holder_nif_invalid"


def test_id_number_is_encrypted_in_the_database(request_link, supply):
    request_link(supply)

    with connection.cursor() as cursor:
        cursor.execute("SELECT holder_nif FROM meters_meterlink")
        assert HOLDER_NIF not in cursor.fetchone()[0]


@pytest.mark.parametrize(("choose", "expected"), [(min, "2028-07-12"), (max, "2028-12-31")])
def test_end_date_is_18_to_24_months_ahead(request_link, supply, monkeypatch, choose, expected):
    monkeypatch.setattr("secrets.choice", choose)

    request_link(supply)

    assert str(get_end_date(supply)) == expected


@pytest.mark.usefixtures("earliest_date_choice")
def test_end_date_differs_from_an_existing_authorization(datadis, request_link, supply):
    authorize_operator(datadis, supply.cups, date(2028, 7, 12))

    request_link(supply)

    assert get_end_date(supply) == date(2028, 7, 13)


@pytest.mark.usefixtures("earliest_date_choice")
def test_end_date_differs_from_a_pending_one_for_the_cups(request_link, supply):
    request_link(SupplyFactory(cups=f"{supply.cups}0F"), "X1234567L")

    request_link(supply)

    assert get_end_date(supply) == date(2028, 7, 13)


@pytest.mark.usefixtures("earliest_date_choice")
def test_end_date_differs_from_a_pending_one_for_the_holder(request_link, supply):
    request_link(SupplyFactory())

    request_link(supply)

    assert get_end_date(supply) == date(2028, 7, 13)


def test_fourth_pending_request_for_a_cups_is_refused(request_link, supply):
    for other_supply in SupplyFactory.create_batch(3, cups=supply.cups):
        request_link(other_supply)

    assert get_error_code(request_link(supply)) == "meter_requests_exceeded"


def test_authorization_with_the_end_date_links(datadis, request_link, supply, run_scheduler):
    request_link(supply)
    authorize_operator(datadis, supply.cups, get_end_date(supply))

    run_scheduler(hours=1)

    assert get_outcome(supply) == ("linked", None)


def test_another_end_date_does_not_link(datadis, request_link, supply, run_scheduler):
    request_link(supply)
    authorize_operator(datadis, supply.cups, get_end_date(supply) + timedelta(days=1))

    run_scheduler(hours=1)

    assert get_outcome(supply) == ("pending", "authorization_missing")


def test_cancelled_authorization_does_not_link(datadis, request_link, supply, run_scheduler):
    request_link(supply)
    authorize_operator(datadis, supply.cups, get_end_date(supply), is_cancelled=True)

    run_scheduler(hours=1)

    assert get_outcome(supply) == ("pending", "authorization_missing")


def test_authorization_of_another_cups_does_not_link(datadis, request_link, supply, run_scheduler):
    request_link(supply)
    authorize_operator(datadis, build_cups(10**9), get_end_date(supply))

    run_scheduler(hours=1)

    assert get_outcome(supply) == ("pending", "cups_not_authorized")


def test_link_waits_until_the_supply_is_listed(datadis, request_link, supply, run_scheduler):
    request_link(supply)
    authorize_operator(datadis, supply.cups, get_end_date(supply))
    datadis.supplies.clear()

    run_scheduler(hours=1)

    assert get_outcome(supply) == ("pending", "supply_not_listed")


def test_pending_request_expires_after_14_days(request_link, supply, run_scheduler):
    request_link(supply)

    run_scheduler(days=14)

    assert get_outcome(supply) == ("none", "request_expired")
    assert MeterLink.objects.get().holder_nif == ""


def test_revoking_deletes_the_link(client, request_link, supply):
    request_link(supply)

    client.delete(f"/supplies/{supply.id}/meter")

    state = get_meter_state(supply)
    assert (state["status"], state["link"]) == ("none", None)


def test_unconfigured_server_has_no_operator(settings, supply):
    settings.DATADIS_PASSWORD = ""

    assert get_meter_state(supply)["operator"] is None


def test_unconfigured_server_refuses_a_link(settings, request_link, supply):
    settings.DATADIS_PASSWORD = ""

    assert get_error_code(request_link(supply)) == "meter_not_configured"


def test_sync_without_a_link_is_refused(client, supply):
    assert get_error_code(client.post(f"/supplies/{supply.id}/meter/syncs")) == "meter_not_linked"


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "meter"), ("DELETE", "meter"), ("POST", "meter/links"), ("POST", "meter/syncs")],
)
def test_meter_of_another_user_is_not_found(client, method, path):
    assert client.generic(method, f"/supplies/{SupplyFactory().id}/{path}").status_code == 404
