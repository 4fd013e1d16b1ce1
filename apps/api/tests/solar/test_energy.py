from datetime import date

import numpy as np
import pytest

from tarifaro.consumption.models import Source
from tarifaro.pricing.calendar import classify_hours
from tarifaro.pricing.usage import build_usage
from tarifaro.pricing.zones import MAINLAND
from tarifaro.solar.design.full_year import fill_missing_hours
from tests.factories import NOW, create_hours


def test_load_above_the_production_consumes_all_of_it(supply, get_estimate):
    create_hours(supply, day_count=30, import_kwh=4)

    energy = get_estimate()["energy"]

    assert (energy["self_consumption_percent"], energy["surplus_kwh"]) == (100, 0)


def test_home_without_load_exports_all_of_it(supply, get_estimate):
    create_hours(supply, day_count=30, import_kwh=0)

    energy = get_estimate()["energy"]

    assert energy["surplus_kwh"] == energy["production_kwh"]


def test_months_add_up_to_the_annual_production(supply, get_estimate):
    create_hours(supply, day_count=30)

    energy = get_estimate()["energy"]

    monthly_kwh = [month["production_kwh"] for month in energy["months"]]
    assert sum(monthly_kwh) == pytest.approx(energy["production_kwh"], abs=0.6)


@pytest.mark.parametrize("end", [date(2026, 7, 1), date(2027, 1, 1)])
def test_one_month_of_readings_gets_the_production_of_a_whole_year(supply, get_estimate, end):
    create_hours(supply, day_count=30, end=end)

    estimate = get_estimate()

    assert estimate["is_partial"]
    assert estimate["energy"]["production_kwh"] == pytest.approx(3 * 1621, rel=0.05)


def test_missing_hours_repeat_the_same_clock_hour_and_kind_of_day():
    hour_starts = int(NOW.timestamp()) + 3600 * np.arange(30 * 24)
    period = classify_hours(hour_starts, MAINLAND).period.astype(float)

    usage = fill_missing_hours(build_usage(hour_starts, period, 0 * period, MAINLAND), MAINLAND)

    assert len(usage.hour_starts) == 8760
    assert (usage.import_kwh == usage.calendar.period).all()


@pytest.mark.parametrize(("source", "expected"), [(Source.BILL, True), (Source.METER, False)])
def test_only_hours_estimated_from_a_bill_are_a_best_case(supply, get_estimate, source, expected):
    create_hours(supply, day_count=30, source=source)

    assert get_estimate()["is_best_case"] is expected


def test_existing_export_is_not_counted_as_new_surplus(supply, get_estimate):
    create_hours(supply, day_count=30, import_kwh=0, export_kwh=1)

    estimate = get_estimate()

    assert estimate["already_exports"]
    assert estimate["energy"]["surplus_kwh"] == estimate["energy"]["production_kwh"]


def test_battery_without_panels_has_no_self_consumption_figure(supply, get_estimate):
    create_hours(supply, day_count=30)

    assert get_estimate(kwp=0, battery_kwh=5)["energy"]["self_consumption_percent"] is None


def test_inverter_hours_are_not_simulated(supply, post_simulation):
    create_hours(supply, day_count=30, source=Source.INVERTER)

    assert post_simulation().json() == {"missing_data": "consumption", "estimate": None}


def test_solar_home_without_export_readings_is_asked_for_them(client, supply, post_simulation):
    create_hours(supply, day_count=30)
    client.patch(f"/supplies/{supply.id}", {"has_solar": True})

    assert post_simulation().json() == {"missing_data": "export_readings", "estimate": None}
