from django.conf import settings
from django.db import models

from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.models import UuidModel, list_choices
from tarifaro.stations.records import StationKind
from tarifaro.supplies.models import SPAIN_LATITUDE_RANGE, SPAIN_LONGITUDE_RANGE

MAX_EXTERNAL_ID_LENGTH = 64
ANY_CONNECTOR = "any"


class Station(models.Model):
    """A fuel station or a charging site. Only an import writes it."""

    kind = models.CharField(max_length=4, choices=list_choices(StationKind))
    external_id = models.CharField(max_length=MAX_EXTERNAL_ID_LENGTH)
    name = models.TextField()
    operator = models.TextField(blank=True)
    address = models.TextField(blank=True)
    postcode = models.TextField(blank=True)
    municipality = models.TextField(blank=True)
    province_code = models.TextField(blank=True)
    lat = models.FloatField()
    lon = models.FloatField()
    # These three have the shapes of StationRecord's fields.
    opening_hours = models.JSONField(default=list)
    prices = models.JSONField(default=list)
    connectors = models.JSONField(default=list)
    published_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="station_is_unique", fields=["kind", "external_id"]),
            build_range_constraint("lat", *SPAIN_LATITUDE_RANGE),
            build_range_constraint("lon", *SPAIN_LONGITUDE_RANGE),
        ]

    def __str__(self) -> str:
        return self.name


class StationProduct(models.Model):
    """A fuel or a connector type that a station has, derived from the station on import.

    It repeats the station's position and id, so that an area query reads only these narrow rows.
    """

    pk = models.CompositePrimaryKey("station", "product")
    station = models.ForeignKey(Station, on_delete=models.CASCADE, db_index=False)
    # A FuelType, a ConnectorType or ANY_CONNECTOR.
    product = models.CharField(max_length=32, db_collation="C")
    # The price in EUR, or the highest power in kW, which is 0 if unknown.
    value = models.FloatField()
    lat = models.FloatField()
    lon = models.FloatField()
    external_id = models.CharField(max_length=MAX_EXTERNAL_ID_LENGTH, db_collation="C")

    class Meta:
        indexes = [models.Index(name="station_product_position", fields=["product", "lat", "lon"])]

    def __str__(self) -> str:
        return f"{self.product} at {self.external_id}"


class SavedPlace(UuidModel):
    """Copies its station's name and position, so that it outlives the station."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="saved_places"
    )
    kind = models.CharField(max_length=4, choices=list_choices(StationKind))
    external_id = models.CharField(max_length=MAX_EXTERNAL_ID_LENGTH)
    name = models.TextField()
    lat = models.FloatField()
    lon = models.FloatField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="saved_place_is_unique", fields=["user", "kind", "external_id"]
            ),
        ]

    def __str__(self) -> str:
        return self.name
