from django.db import models

from tarifaro.core.constraints import build_range_constraint

STATION_ID_LENGTH = 10
TEMPERATURE_RANGE_C = (-50, 60)


class WeatherStation(models.Model):
    id = models.CharField(primary_key=True, max_length=STATION_ID_LENGTH)
    name = models.TextField()
    latitude = models.FloatField()
    longitude = models.FloatField()

    def __str__(self) -> str:
        return self.name


class DailyTemperature(models.Model):
    pk = models.CompositePrimaryKey("station_id", "date")
    # Not a foreign key: AEMET's daily files can precede, or disagree with, its inventory.
    station_id = models.CharField(max_length=STATION_ID_LENGTH)
    date = models.DateField()
    mean_c = models.FloatField()
    min_c = models.FloatField(null=True)
    max_c = models.FloatField(null=True)

    class Meta:
        constraints = [
            build_range_constraint(name, *TEMPERATURE_RANGE_C)
            for name in ("mean_c", "min_c", "max_c")
        ]

    def __str__(self) -> str:
        return f"{self.station_id} {self.date}"
