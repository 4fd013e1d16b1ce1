from datetime import date

import pytest

from tarifaro.bills.models import Bill
from tarifaro.consumption.models import Source
from tarifaro.tariffs.models import Tariff
from tests.factories import SupplyFactory, create_hours


@pytest.fixture
def get_report(client, supply):
    def request_report(**query):
        return client.get("/consumption", {"supply_id": supply.id, **query}).json()["report"]

    return request_report


def create_bill(supply, period_start, period_end, **values):
    values = {"total_eur": 80.5, "energy_kwh": 350} | values
    Bill.objects.create(supply=supply, period_start=period_start, period_end=period_end, **values)


@pytest.mark.parametrize("view", ["month", "year", "bill"])
def test_supply_without_data_has_no_report(get_report, view):
    assert get_report(view=view) is None


def test_working_day_is_split_by_period(supply, get_report):
    create_hours(supply, day_count=31)

    buckets = get_report()["buckets"]

    assert buckets[0]["total"]["period_kwh"] == [4, 4, 4]
    assert buckets[4]["total"]["period_kwh"] == [0, 0, 12]


def test_month_with_under_a_week_of_readings_is_not_the_default(supply, get_report):
    create_hours(supply, day_count=50, end=date(2027, 1, 7))

    assert get_report()["page"] == {
        "first_day": "2026-12-01",
        "last_day": "2026-12-31",
        "previous_date": "2026-11-30",
        "next_date": "2027-01-01",
    }


@pytest.mark.parametrize(("day", "expected"), [("0001-01-01", "11"), ("9999-12-31", "12")])
def test_date_outside_the_readings_gives_the_nearest_month(supply, get_report, day, expected):
    create_hours(supply, day_count=40)

    assert get_report(date=day)["page"]["first_day"] == f"2026-{expected}-01"


def test_month_without_readings_has_no_cost(supply, get_report):
    create_hours(supply, day_count=5, end=date(2026, 10, 10))
    create_hours(supply, day_count=5)

    assert get_report(date="2026-11-15")["cost_eur"] is None


def test_export_is_reported(supply, get_report):
    create_hours(supply, day_count=10, import_kwh=0, export_kwh=0.25)

    assert get_report()["total"]["export_kwh"] == 60


def test_hours_from_a_bill_are_estimated(supply, get_report):
    create_hours(supply, day_count=31, source=Source.BILL)
    create_hours(supply, day_count=30)

    report = get_report()

    assert report["total"]["estimated_hour_count"] == 24
    assert [len(bucket["estimated_clock_hours"]) for bucket in report["buckets"][:2]] == [24, 0]


def test_hours_that_the_distributor_estimated_are_counted(supply, get_report):
    create_hours(supply, day_count=2)
    supply.hours.update(is_estimated=True)

    assert get_report()["total"]["estimated_hour_count"] == 48


def test_month_cost_agrees_with_home_when_a_virtual_battery_pays(client, supply, get_report):
    Tariff.objects.update(surplus_price=0.1, virtual_battery_percent=100)
    create_hours(supply, 30, end=date(2026, 12, 1), import_kwh=0, export_kwh=0.5)
    create_hours(supply, 37, end=date(2027, 1, 7))

    [summary] = client.get("/summary").json()["supplies"]

    # 118.37 EUR, less the 36 EUR that November stored.
    assert get_report()["cost_eur"] == summary["last_month_eur"] == 82.37


def test_year_cost_agrees_with_compare(supply, get_report, get_comparison):
    create_hours(supply, day_count=380, end=date(2027, 1, 7))

    assert get_report(view="year")["cost_eur"] == get_comparison()["current_annual_eur"]


def test_year_is_the_365_days_to_the_newest_reading_by_month(supply, get_report):
    create_hours(supply, day_count=2, end=date(2027, 1, 7))

    report = get_report(view="year")

    assert (report["page"]["first_day"], len(report["buckets"])) == ("2026-01-07", 13)


def test_unknown_tariff_gives_no_cost(supply, get_report, update_supply):
    create_hours(supply, day_count=10)
    update_supply(current_tariff_id=None)

    report = get_report()

    assert (report["cost_eur"], report["missing_data"]) == (None, "current_tariff")


def test_solar_month_partly_estimated_from_a_bill_has_no_cost(supply, get_report):
    Tariff.objects.update(surplus_price=0.1)
    create_hours(supply, 40, end=date(2026, 12, 15), import_kwh=0, export_kwh=0.5)
    create_hours(supply, 31, source=Source.BILL)

    report = get_report()

    assert (report["cost_eur"], report["missing_data"]) == (None, "export_readings")


def test_month_before_the_comparison_window_has_its_own_cost(supply, get_report):
    create_hours(supply, 31, end=date(2025, 9, 1))
    create_hours(supply, 1)

    assert get_report(date="2025-08-01")["cost_eur"] == 118.37


def test_inverter_hours_are_charted_until_the_meter_has_them(supply, get_report):
    create_hours(supply, 2, import_kwh=1, source=Source.INVERTER)
    create_hours(supply, 1, end=date(2026, 12, 31))

    report = get_report()

    assert [bucket["total"]["import_kwh"] for bucket in report["buckets"][-2:]] == [12, 24]
    assert report["inverter_hour_count"] == 24


@pytest.mark.parametrize("view", ["month", "year"])
def test_inverter_hours_leave_the_cost_unchanged(supply, get_report, view):
    create_hours(supply, 380, end=date(2026, 12, 30))
    cost_eur = get_report(view=view)["cost_eur"]

    create_hours(supply, 2, import_kwh=1, source=Source.INVERTER)

    assert get_report(view=view)["cost_eur"] == cost_eur > 0


def test_day_lists_inverter_hours(client, supply):
    create_hours(supply, 1, source=Source.INVERTER)

    day = client.get("/consumption/hours", {"supply_id": supply.id, "date": "2026-12-31"}).json()

    assert day["total"]["import_kwh"] == 12


def test_billing_period_has_its_billed_days_and_total(supply, get_report):
    create_hours(supply, day_count=60)
    create_bill(supply, "2026-11-14", "2026-12-14")

    report = get_report(view="bill")

    assert (report["page"]["first_day"], report["total"]["import_kwh"]) == ("2026-11-15", 360)
    assert (report["cost_eur"], report["billed_kwh"]) == (80.5, 350)


def test_billing_periods_page_past_an_adjustment(supply, get_report):
    create_bill(supply, "2026-09-14", "2026-10-14")
    create_bill(supply, "2026-10-14", "2026-11-14", is_adjustment=True)
    create_bill(supply, "2026-11-14", "2026-12-14")

    page = get_report(view="bill", date=get_report(view="bill")["page"]["previous_date"])["page"]

    assert (page["last_day"], page["next_date"]) == ("2026-10-14", "2026-12-14")


def test_clock_change_day_lists_25_hours(client, supply):
    query = {"supply_id": supply.id, "date": "2026-10-25"}

    assert len(client.get("/consumption/hours", query).json()["hours"]) == 25


def test_extreme_day_is_refused(client, supply):
    query = {"supply_id": supply.id, "date": "9999-12-31"}

    assert client.get("/consumption/hours", query).status_code == 400


@pytest.mark.parametrize("path", ["/consumption", "/consumption/hours"])
def test_consumption_of_another_user_is_not_found(client, path):
    query = {"supply_id": SupplyFactory().id, "date": "2026-12-01"}

    assert client.get(path, query).status_code == 404
