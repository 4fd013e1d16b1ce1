"""Chooses the weather station of a location."""

import math
from dataclasses import dataclass

from django.db.models import Count, F
from django.db.models.functions import Sqrt

from tarifaro.consumption.ranges import DateRange
from tarifaro.supplies.locations import Location
from tarifaro.weather.models import DailyTemperature, WeatherStation

KM_PER_DEGREE = 111.2
MAX_DISTANCE_KM = 100
# Of the days that the best-covered station within MAX_DISTANCE_KM has.
MIN_COVERAGE_SHARE = 0.8


@dataclass(frozen=True)
class NearbyWeatherStation:
    id: str
    name: str
    distance_km: float


def find_station(
    stations: list[NearbyWeatherStation], days: DateRange
) -> NearbyWeatherStation | None:
    """Return the first of `stations` that has temperatures for most of `days`."""
    day_counts = dict(
        DailyTemperature.objects.filter(
            station_id__in=[station.id for station in stations],
            date__gte=days.start,
            date__lt=days.end,
        )
        .values_list("station_id")
        .annotate(Count("date"))
    )
    min_day_count = MIN_COVERAGE_SHARE * max(day_counts.values(), default=1)
    return next((item for item in stations if day_counts.get(item.id, 0) >= min_day_count), None)


def list_nearby_stations(location: Location) -> list[NearbyWeatherStation]:
    """List the stations within MAX_DISTANCE_KM, nearest first."""
    # The equirectangular approximation errs by under 1% at this range.
    north = F("latitude") - location.latitude
    east = (F("longitude") - location.longitude) * math.cos(math.radians(location.latitude))
    rows = (
        WeatherStation.objects.annotate(km=Sqrt(north * north + east * east) * KM_PER_DEGREE)
        .filter(km__lte=MAX_DISTANCE_KM)
        .order_by("km", "id")
        .values_list("id", "name", "km")
    )
    return [NearbyWeatherStation(station_id, name, round(km, 1)) for station_id, name, km in rows]
