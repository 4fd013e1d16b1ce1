"""The pages of the Weather tab."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from tarifaro.comparisons.household import COMPARISON_SOURCES
from tarifaro.comparisons.reports.selectors import ReportView
from tarifaro.consumption.aggregates import round_kwh
from tarifaro.consumption.grid import load_hour_grid
from tarifaro.consumption.ranges import YEAR, ChartPage, DateRange, get_month_page, get_year_page
from tarifaro.consumption.selectors import get_reading_days
from tarifaro.supplies.locations import locate_postcode
from tarifaro.supplies.models import Supply
from tarifaro.weather.models import DailyTemperature
from tarifaro.weather.sensitivity import WeatherSensitivity, calculate_sensitivity
from tarifaro.weather.stations import NearbyWeatherStation, find_station, list_nearby_stations


@dataclass(frozen=True)
class WeatherDay:
    """`import_kwh` is None unless every hour of the day has a reading."""

    date: date
    import_kwh: float | None
    is_estimated: bool
    mean_c: float | None = None
    min_c: float | None = None
    max_c: float | None = None


@dataclass(frozen=True)
class WeatherReport:
    """`sensitivity` covers the latest year of readings, whatever the page."""

    page: ChartPage
    station: NearbyWeatherStation | None
    days: list[WeatherDay]
    sensitivity: WeatherSensitivity | None


def get_weather_report(supply: Supply, view: str, day: date | None, today: date) -> WeatherReport:
    stations = list_nearby_stations(locate_postcode(supply.postcode))
    available = get_reading_days(supply, COMPARISON_SOURCES) or DateRange(today - YEAR, today)
    page = (get_year_page if view == ReportView.YEAR else get_month_page)(available, day)
    station, days = load_weather_days(supply, stations, page.days)

    latest_year = get_year_page(available, None)
    year_days = (
        days if page == latest_year else load_weather_days(supply, stations, latest_year.days)[1]
    )
    measured_days = [
        (day.mean_c, day.import_kwh)
        for day in year_days
        if day.mean_c is not None and day.import_kwh is not None and not day.is_estimated
    ]
    return WeatherReport(page, station, days, calculate_sensitivity(measured_days))


def load_weather_days(
    supply: Supply, stations: list[NearbyWeatherStation], days: DateRange
) -> tuple[NearbyWeatherStation | None, list[WeatherDay]]:
    station = find_station(stations, days)
    temperatures = load_temperatures(station.id, days) if station else {}
    grid = load_hour_grid(supply, days, COMPARISON_SOURCES)
    dates, day_starts = np.unique(grid.calendar.date, return_index=True)
    # One missing hour makes its day's sum NaN.
    daily_kwh = np.add.reduceat(grid.import_kwh, day_starts).tolist()
    is_estimated = np.logical_or.reduceat(grid.is_estimated, day_starts).tolist()
    return station, [
        WeatherDay(
            day, round_kwh(daily_kwh[index]), is_estimated[index], *temperatures.get(day, ())
        )
        for index, day in enumerate(dates.tolist())
    ]


def load_temperatures(station_id: str, days: DateRange) -> dict[date, list[float | None]]:
    rows = DailyTemperature.objects.filter(
        station_id=station_id, date__gte=days.start, date__lt=days.end
    ).values_list("date", "mean_c", "min_c", "max_c")
    return {day: temperatures for day, *temperatures in rows}
