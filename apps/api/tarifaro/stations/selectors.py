from django.shortcuts import get_object_or_404

from tarifaro.stations.models import Station
from tarifaro.stations.records import (
    ConnectorGroup,
    FuelPrice,
    OpeningHours,
    StationKind,
    StationRecord,
)


def get_station(kind: str, external_id: str) -> StationRecord:
    """Raise Http404 if the latest import does not have the station."""
    return build_record(get_object_or_404(Station, kind=kind, external_id=external_id))


def build_record(station: Station) -> StationRecord:
    return StationRecord(
        kind=StationKind(station.kind),
        external_id=station.external_id,
        name=station.name,
        operator=station.operator,
        address=station.address,
        postcode=station.postcode,
        municipality=station.municipality,
        lat=station.lat,
        lon=station.lon,
        opening_hours=[OpeningHours(**values) for values in station.opening_hours],
        prices=[FuelPrice(**values) for values in station.prices],
        connectors=[ConnectorGroup(**values) for values in station.connectors],
        published_at=station.published_at,
    )
