"""Generates a weather station at each province capital, with plausible temperatures."""

import math
from datetime import date, datetime, timedelta

from django.db.models import Max
from django.utils import timezone

from tarifaro.supplies.provinces import PROVINCE_CAPITALS
from tarifaro.weather.models import DailyTemperature, WeatherStation

HISTORY = timedelta(days=740)
PUBLICATION_DELAY = timedelta(days=3)


def seed_weather(now: datetime) -> None:
    """Add the days since the previous call."""
    stations = [
        WeatherStation(f"DEMO{province}", f"Observatorio {province}", latitude + 0.02, longitude)
        for province, (latitude, longitude) in PROVINCE_CAPITALS.items()
    ]
    WeatherStation.objects.bulk_create(stations, ignore_conflicts=True)
    last_day = timezone.localdate(now) - PUBLICATION_DELAY
    stored = DailyTemperature.objects.filter(station_id=stations[0].id)
    newest_day = stored.aggregate(day=Max("date", default=last_day - HISTORY))["day"]
    days = [last_day - timedelta(days=index) for index in range((last_day - newest_day).days)]
    DailyTemperature.objects.bulk_create(
        generate_temperature(station, day) for station in stations for day in days
    )


def generate_temperature(station: WeatherStation, day: date) -> DailyTemperature:
    annual_mean_c = min(21, 15.5 + 1.2 * (40.4 - station.latitude))
    season_c = -10 * math.cos((day.timetuple().tm_yday - 15) * math.tau / 365)
    variation_c = 2 * math.sin(day.toordinal() / 2.3) + 1.2 * math.sin(day.toordinal() / 0.9)
    mean_c = round(annual_mean_c + season_c + variation_c, 1)
    return DailyTemperature(
        station_id=station.id, date=day, mean_c=mean_c, min_c=mean_c - 5, max_c=mean_c + 5
    )
