"""Summarises the stations in a bounding box, in a response of bounded size at any zoom."""

import math
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from django.db.models import Avg, Count, Expression, F, Max, Min, QuerySet
from django.db.models.functions import Cos, Floor, Radians, Sin

from tarifaro.stations.models import Station, StationProduct
from tarifaro.stations.records import StationKind, StationRecord
from tarifaro.stations.selectors import build_record

MAX_LISTED_STATION_COUNT = 50
# The box spans at most this many cell widths, so it touches at most 25 x 25 cells.
GRID_SIZE = 24
MIN_SPAN_DEGREES = 0.001


class StationOrder(StrEnum):
    # The lowest price of a fuel, or the highest power of a connector.
    BEST = "best"
    DISTANCE = "distance"


@dataclass(frozen=True)
class AreaQuery:
    kind: str
    south: float
    west: float
    north: float
    east: float
    fuel: str
    connector: str
    min_power_kw: int
    order: str
    # The origin of distances. Each defaults to the centre of the box.
    lat: float | None = None
    lon: float | None = None


@dataclass(frozen=True)
class StationCell:
    """The stations of one grid cell: their mean position and their bounding box.

    `best_value` is their lowest price in EUR or highest power in kW, 0 if the power is unknown.
    `external_id` identifies the station if `station_count` is 1.
    """

    lat: float
    lon: float
    south: float
    west: float
    north: float
    east: float
    station_count: int
    best_value: float
    external_id: str


@dataclass(frozen=True)
class StationArea:
    """`cells` cover every match and `stations` are the first 50. `published_at` is null only
    before the first import."""

    station_count: int
    published_at: datetime | None
    cells: list[StationCell]
    stations: list[StationRecord]


def get_area(query: AreaQuery) -> StationArea:
    matches = filter_products(query)
    cells = list_cells(matches, query)
    stations = list_first_stations(matches, query)
    published_at = min((station.published_at for station in stations), default=None)
    return StationArea(
        station_count=sum(cell.station_count for cell in cells),
        published_at=published_at or get_publication_time(query.kind),
        cells=cells,
        stations=stations,
    )


def get_publication_time(kind: str) -> datetime | None:
    return Station.objects.filter(kind=kind).aggregate(latest=Max("published_at"))["latest"]


def filter_products(query: AreaQuery) -> QuerySet[StationProduct]:
    products = StationProduct.objects.filter(
        lat__range=(query.south, query.north), lon__range=(query.west, query.east)
    )
    if query.kind == StationKind.FUEL:
        return products.filter(product=query.fuel)
    return products.filter(product=query.connector, value__gte=query.min_power_kw)


def list_first_stations(matches: QuerySet[StationProduct], query: AreaQuery) -> list[StationRecord]:
    sorted_matches = matches.order_by(build_sort_key(query), "station_id")
    # The subquery applies the limit before the join.
    first_ids = sorted_matches.values("station_id")[:MAX_LISTED_STATION_COUNT]
    products = sorted_matches.filter(station_id__in=first_ids).select_related("station")
    return [build_record(product.station) for product in products]


def list_cells(matches: QuerySet[StationProduct], query: AreaQuery) -> list[StationCell]:
    span = max(query.north - query.south, query.east - query.west, MIN_SPAN_DEGREES)
    # A power of two keeps the grid fixed while the map pans.
    cell_degrees = 2.0 ** math.ceil(math.log2(span / GRID_SIZE))
    aggregates = {
        "mean_lat": Avg("lat"),
        "mean_lon": Avg("lon"),
        "south": Min("lat"),
        "west": Min("lon"),
        "north": Max("lat"),
        "east": Max("lon"),
        "station_count": Count("*"),
        "best_value": Min("value") if query.kind == StationKind.FUEL else Max("value"),
        "first_external_id": Min("external_id"),
    }
    rows = (
        matches.values(row=Floor(F("lat") / cell_degrees), column=Floor(F("lon") / cell_degrees))
        .annotate(**aggregates)
        .order_by("row", "column")
        .values_list(*aggregates)
    )
    return [StationCell(*row) for row in rows]


def build_sort_key(query: AreaQuery) -> Expression:
    if query.order == StationOrder.BEST:
        return F("value").asc() if query.kind == StationKind.FUEL else F("value").desc()
    lat = (query.south + query.north) / 2 if query.lat is None else query.lat
    lon = (query.west + query.east) / 2 if query.lon is None else query.lon
    # Rounded because PostgreSQL raises an underflow error on the square of a tiny difference.
    return build_haversine(round(lat, 6), round(lon, 6))


def build_haversine(lat: float, lon: float) -> Expression:
    """The haversine of a station's central angle to a point, which grows with their distance."""
    lat_term = Sin(Radians(F("lat") - lat) / 2) ** 2
    lon_term = Sin(Radians(F("lon") - lon) / 2) ** 2
    return lat_term + lon_term * Cos(Radians("lat")) * math.cos(math.radians(lat))
