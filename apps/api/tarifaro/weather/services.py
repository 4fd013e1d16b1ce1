from django.db import transaction

from tarifaro.weather.models import DailyTemperature, WeatherStation
from tarifaro.weather.parsing import WeatherFile, parse_weather_file


@transaction.atomic
def import_weather_file(content: bytes) -> WeatherFile:
    """Store a file's stations and temperatures over the earlier ones. A failure stores nothing."""
    parsed = parse_weather_file(content)
    WeatherStation.objects.bulk_create(
        parsed.stations.values(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "latitude", "longitude"],
    )
    DailyTemperature.objects.bulk_create(
        parsed.temperatures.values(),
        batch_size=20_000,
        update_conflicts=True,
        unique_fields=["station_id", "date"],
        update_fields=["mean_c", "min_c", "max_c"],
    )
    return parsed
