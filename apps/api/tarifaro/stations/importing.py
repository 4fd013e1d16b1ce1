import re
from dataclasses import dataclass, fields
from typing import IO

from django.db import transaction

from tarifaro.core.errors import ApplicationError
from tarifaro.stations.models import (
    ANY_CONNECTOR,
    MAX_EXTERNAL_ID_LENGTH,
    Station,
    StationProduct,
)
from tarifaro.stations.parsing.chargers import parse_charger_file
from tarifaro.stations.parsing.fuel import parse_fuel_file
from tarifaro.stations.records import Publication, StationRecord
from tarifaro.supplies.models import SPAIN_LATITUDE_RANGE, SPAIN_LONGITUDE_RANGE

BATCH_SIZE = 500
# An id is a path segment of the API.
EXTERNAL_ID = re.compile(rf"[-\w]{{1,{MAX_EXTERNAL_ID_LENGTH}}}", re.ASCII)
KEY_FIELDS = ["kind", "external_id"]
UPDATED_FIELDS = [
    *(field.name for field in fields(StationRecord) if field.name not in KEY_FIELDS),
    "province_code",
]


@dataclass(frozen=True)
class ImportReport:
    imported_count: int
    removed_count: int
    bad_coordinate_count: int
    bad_id_count: int

    def __str__(self) -> str:
        return (
            f"imported {self.imported_count} stations and removed {self.removed_count}; "
            f"skipped {self.bad_coordinate_count} with bad coordinates "
            f"and {self.bad_id_count} with an invalid or repeated id."
        )


def import_fuel_file(stream: IO[bytes]) -> ImportReport:
    return store_publication(parse_fuel_file(stream.read()))


def import_charger_file(stream: IO[bytes]) -> ImportReport:
    return store_publication(parse_charger_file(stream))


@transaction.atomic
def store_publication(publication: Publication) -> ImportReport:
    """Replace the stations of a kind. A file of a single province replaces only that province."""
    located_entries = [
        (code, record) for code, record in publication.entries if is_in_spain(record)
    ]
    stations_by_id = {
        record.external_id: build_station(record, province_code)
        for province_code, record in located_entries
        if EXTERNAL_ID.fullmatch(record.external_id)
    }
    stations = list(stations_by_id.values())
    if not any(station.prices or station.connectors for station in stations):
        message = "The file has no valid station with a price or a connector; nothing was changed."
        raise ApplicationError("empty_file", message)

    for start in range(0, len(stations), BATCH_SIZE):
        upsert_stations(stations[start : start + BATCH_SIZE])
    return ImportReport(
        imported_count=len(stations),
        removed_count=delete_absent_stations(publication.kind, stations),
        bad_coordinate_count=len(publication.entries) - len(located_entries),
        bad_id_count=len(located_entries) - len(stations),
    )


def upsert_stations(stations: list[Station]) -> None:
    Station.objects.bulk_create(
        stations, update_conflicts=True, unique_fields=KEY_FIELDS, update_fields=UPDATED_FIELDS
    )
    StationProduct.objects.filter(station__in=stations).delete()
    StationProduct.objects.bulk_create(
        product for station in stations for product in build_products(station)
    )


def delete_absent_stations(kind: str, stations: list[Station]) -> int:
    absent_stations = Station.objects.filter(kind=kind).exclude(
        id__in=[station.id for station in stations]
    )
    province_codes = {station.province_code for station in stations}
    if len(province_codes) == 1:
        absent_stations = absent_stations.filter(province_code__in=province_codes)
    _, counts_by_model = absent_stations.delete()
    return counts_by_model.get(Station._meta.label, 0)


def is_in_spain(record: StationRecord) -> bool:
    south, north = SPAIN_LATITUDE_RANGE
    west, east = SPAIN_LONGITUDE_RANGE
    return south <= record.lat <= north and west <= record.lon <= east


def build_station(record: StationRecord, province_code: str) -> Station:
    json_values = {
        "opening_hours": [vars(hours) for hours in record.opening_hours],
        "prices": [vars(price) for price in record.prices],
        "connectors": [vars(group) for group in record.connectors],
    }
    return Station(**vars(record) | json_values, province_code=province_code)


def build_products(station: Station) -> list[StationProduct]:
    values = {price["fuel"]: price["price_eur"] for price in station.prices}
    for group in station.connectors:
        for product in (group["type"], ANY_CONNECTOR):
            values[product] = max(values.get(product, 0), group["power_kw"] or 0)
    return [
        StationProduct(
            station_id=station.id,
            product=product,
            value=value,
            lat=station.lat,
            lon=station.lon,
            external_id=station.external_id,
        )
        for product, value in values.items()
    ]
