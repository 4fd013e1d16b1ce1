from datetime import date, timedelta

import pytest

from tarifaro.consumption.models import Source
from tarifaro.weather.models import DailyTemperature, WeatherStation
from tests.factories import SupplyFactory, create_hours


@pytest.fixture
def supply(user):
    return SupplyFactory(user=user)


@pytest.fixture
def get_report(client, supply):
    def request_report(view="month"):
        query = {"view": view, "date": "2026-12-01"}
        return client.get(f"/supplies/{supply.id}/weather", query).json()

    return request_report


def create_station(name, degrees_north, temperatures_c):
    """Create a station north of Madrid, with daily means from 1 December."""
    WeatherStation.objects.create(
        id=name, name=name, latitude=40.43 + degrees_north, longitude=-3.68
    )
    DailyTemperature.objects.bulk_create(
        DailyTemperature(station_id=name, date=date(2026, 12, 1) + timedelta(index), mean_c=mean_c)
        for index, mean_c in enumerate(temperatures_c)
    )


def test_station_is_the_nearest_with_most_of_the_days(get_report):
    create_station("empty", 0.01, [])
    create_station("sparse", 0.05, [5] * 3)
    create_station("near", 0.1, [5] * 28)
    create_station("far", 0.5, [5] * 31)

    assert get_report()["station"] == {"id": "near", "name": "near", "distance_km": 11.1}


def test_station_beyond_100_km_is_not_used(get_report):
    create_station("remote", 1, [5] * 31)

    assert get_report()["station"] is None


def test_day_has_its_temperature_and_consumption(supply, get_report):
    create_station("near", 0.1, [5.5])
    create_hours(supply, day_count=31)

    day = get_report()["days"][0]

    assert (day["date"], day["mean_c"], day["import_kwh"]) == ("2026-12-01", 5.5, 12)


def test_day_with_a_missing_hour_has_no_consumption(supply, get_report):
    create_hours(supply, day_count=31)
    supply.hours.filter(hour_start__day=2, hour_start__hour=20).delete()

    assert [day["import_kwh"] for day in get_report()["days"][:3]] == [12, None, 12]


@pytest.mark.parametrize("view", ["month", "year"])
def test_cold_and_hot_days_are_compared_with_mild_ones(supply, get_report, view):
    create_station("near", 0.1, [5] * 7 + [18] * 7 + [28] * 7)
    for end_day, import_kwh in [(8, 0.75), (15, 0.5), (22, 0.45)]:
        create_hours(supply, 7, end=date(2026, 12, end_day), import_kwh=import_kwh)

    assert get_report(view)["sensitivity"] == {
        "mild_daily_kwh": 12,
        "cold": {"threshold_c": 12, "day_count": 7, "daily_kwh": 18, "change_percent": 50},
        "hot": {"threshold_c": 25, "day_count": 7, "daily_kwh": 10.8, "change_percent": -10},
    }


def test_under_7_cold_days_are_not_compared(supply, get_report):
    create_station("near", 0.1, [5] * 6 + [18] * 20)
    create_hours(supply, day_count=31)

    assert get_report()["sensitivity"] is None


def test_hours_estimated_from_a_bill_are_not_compared(supply, get_report):
    create_station("near", 0.1, [5] * 10 + [18] * 10)
    create_hours(supply, day_count=31, source=Source.BILL)

    assert get_report()["sensitivity"] is None


def test_weather_of_another_user_is_not_found(client):
    assert client.get(f"/supplies/{SupplyFactory().id}/weather").status_code == 404
