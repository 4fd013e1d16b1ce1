from datetime import date
from decimal import Decimal

import pytest
from django.db.models import Count, Sum

from dev.fakes.datadis import OPERATOR_NIF
from dev.fakes.datadis.supplies import FakeAuthorization, FakeSupply
from tarifaro.consumption.services import import_consumption_file
from tarifaro.meters.models import MaximumDemand
from tarifaro.supplies.models import Supply
from tests.factories import NOW, SupplyFactory, build_cups, create_client
from tests.meters.builders import (
    CONSUMPTION,
    HOLDER_NIF,
    build_hours,
    create_linked_supply,
    get_meter_state,
    list_distinct_values,
)

pytestmark = pytest.mark.usefixtures("short_history")

DECEMBER_1 = date(2026, 12, 1)


def get_powers(supply):
    return Supply.objects.values_list("power_p1_kw", "power_p2_kw").get(id=supply.id)


def test_progress_counts_the_months_read_so_far(datadis, supply, meter, run_scheduler):
    states = []
    datadis.stub_response(CONSUMPTION, lambda: states.append(get_meter_state(supply)), "2026/11")

    run_scheduler()

    assert (states[0]["link"]["is_running"], states[0]["link"]["synced_month_count"]) == (True, 2)


def test_sync_records_its_time(supply, meter, run_scheduler):
    run_scheduler()

    assert get_meter_state(supply)["last_sync_at"] == "2027-01-08T10:00:00+00:00"


def test_daily_sync_skips_a_complete_older_month(datadis, meter, run_scheduler):
    meter.hours = build_hours(date(2026, 10, 1), day_count=32)
    run_scheduler()
    datadis.urls.clear()

    run_scheduler(hours=24, minutes=5)

    assert datadis.list_requested_months() == ["2027/01", "2026/12", "2026/11"]


def test_empty_older_month_is_retried_at_doubling_intervals(datadis, meter, run_scheduler):
    for _ in range(7):
        run_scheduler(hours=25)

    assert datadis.list_requested_months().count("2026/10") == 3


def test_query_is_not_repeated_within_24_hours(
    datadis, supply, meter, run_scheduler, django_capture_on_commit_callbacks
):
    run_scheduler()
    run_scheduler(hours=23, minutes=50)

    with django_capture_on_commit_callbacks(execute=True):
        create_client(supply.user).post(f"/supplies/{supply.id}/meter/syncs")

    assert len(datadis.list_params("get-supplies-v2")) == 2
    assert datadis.list_requested_months() == ["2027/01", "2026/12", "2026/11", "2026/10"]
    assert get_meter_state(supply)["status"] == "linked"


def test_revised_hour_replaces_the_stored_one(supply, meter, run_scheduler):
    meter.hours = build_hours(DECEMBER_1, import_kwh=0.5)[:1]
    run_scheduler()
    meter.hours = build_hours(DECEMBER_1, import_kwh=0.42)[:1]

    run_scheduler(hours=25)

    assert supply.hours.get().import_kwh == 0.42


def test_surplus_that_arrives_five_weeks_late_is_read(supply, meter, run_scheduler):
    meter.hours = build_hours(DECEMBER_1, 31, import_kwh=0, export_kwh=0)
    run_scheduler()
    meter.hours = build_hours(DECEMBER_1, 31, import_kwh=0, export_kwh=1.8)

    run_scheduler(weeks=5)

    assert list_distinct_values(supply) == [(0, 1.8)]


@pytest.mark.parametrize("later_export_kwh", [None, 0])
def test_response_without_surplus_keeps_the_export(supply, meter, run_scheduler, later_export_kwh):
    meter.hours = build_hours(DECEMBER_1, import_kwh=0, export_kwh=1.8)
    run_scheduler()
    meter.hours = build_hours(DECEMBER_1, import_kwh=0, export_kwh=later_export_kwh)

    run_scheduler(hours=25)

    assert list_distinct_values(supply) == [(0, 1.8)]


def test_estimate_does_not_replace_a_measurement(supply, meter, run_scheduler):
    meter.hours = build_hours(DECEMBER_1, import_kwh=0.5)
    run_scheduler()
    meter.hours = build_hours(DECEMBER_1, import_kwh=0.9, is_estimated=True)

    run_scheduler(hours=25)

    assert list_distinct_values(supply) == [(0.5, None)]


@pytest.mark.parametrize("sources", [["file"], ["api"], ["file", "api"]])
def test_file_and_api_give_the_same_totals(supply, meter, run_scheduler, sources):
    content = (
        b"fecha;hora;consumo_kWh;energiaVertida_kWh\n2026/12/01;01:00;0,4;0\n2026/12/01;02:00;0;1,5"
    )
    first, second, *_ = build_hours(DECEMBER_1, import_kwh=0, export_kwh=0)
    meter.hours = [first._replace(import_kwh=0.4), second._replace(export_kwh=1.5)]
    importers = {
        "file": lambda: import_consumption_file(supply, content, NOW),
        "api": run_scheduler,
    }

    for source in sources:
        importers[source]()

    totals = supply.hours.aggregate(imported=Sum("import_kwh"), exported=Sum("export_kwh"))
    assert totals == {"imported": 0.4, "exported": 1.5}


def test_month_received_twice_is_stored_once(supply, meter, run_scheduler):
    meter.hours = build_hours(DECEMBER_1, day_count=31)
    run_scheduler()

    run_scheduler(hours=25)

    totals = supply.hours.aggregate(hour_count=Count("hour_start"), kwh=Sum("import_kwh"))
    assert totals == {"hour_count": 744, "kwh": 372}


def test_every_data_call_succeeds_for_a_third_party(supply, meter, run_scheduler):
    meter.powers_kw = (3.3, 5.5)
    meter.hours = build_hours(DECEMBER_1, import_kwh=2)

    run_scheduler()

    assert supply.hours.count() == 24
    assert get_powers(supply) == (Decimal("3.3"), Decimal("5.5"))
    assert MaximumDemand.objects.values_list("demand_p1_kw", "demand_p2_kw").get() == (2.1, 2.1)


def test_operator_nif_is_not_sent_as_the_authorized_nif(datadis, supply, run_scheduler):
    create_linked_supply(datadis, supply, OPERATOR_NIF).hours = build_hours(DECEMBER_1)

    run_scheduler()

    assert not any("authorizedNif" in url.params for url in datadis.urls)
    assert supply.hours.count() == 24


def test_daily_sync_corrects_the_power_of_an_earlier_bill(client, supply, meter, run_scheduler):
    meter.powers_kw = (3.3, 3.3)
    run_scheduler()
    client.patch(f"/supplies/{supply.id}", {"power_p1_kw": 5.8, "power_p2_kw": 5.8})

    run_scheduler(hours=25)

    assert get_powers(supply) == (Decimal("3.3"), Decimal("3.3"))


def test_supply_is_matched_by_cups(datadis, supply, meter, run_scheduler):
    other = FakeSupply(build_cups(10**9), HOLDER_NIF, hours=build_hours(DECEMBER_1, import_kwh=9))
    datadis.supplies.insert(0, other)
    datadis.authorizations.append(FakeAuthorization(HOLDER_NIF, other.cups, date(2028, 1, 1)))
    meter.hours = build_hours(DECEMBER_1, import_kwh=0.5)

    run_scheduler()

    assert list_distinct_values(supply) == [(0.5, None)]


def test_two_accounts_linked_to_one_cups_both_sync(datadis, supply, meter, run_scheduler):
    partner_supply = SupplyFactory(cups=supply.cups)
    create_linked_supply(datadis, partner_supply)
    meter.hours = build_hours(date(2026, 10, 31), day_count=65)

    run_scheduler()

    assert (supply.hours.count(), partner_supply.hours.count()) == (1560, 1560)
