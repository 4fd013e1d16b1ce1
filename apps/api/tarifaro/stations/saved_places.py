from dataclasses import dataclass

from django.shortcuts import get_object_or_404

from tarifaro.accounts.models import User
from tarifaro.core.errors import ConflictError
from tarifaro.stations.models import Station
from tarifaro.stations.records import StationKind, StationRecord
from tarifaro.stations.selectors import build_record

MAX_SAVED_PLACE_COUNT = 100


@dataclass(frozen=True)
class SavedPlaceEntry:
    """`station` is null while the publisher's file lacks it."""

    kind: StationKind
    external_id: str
    name: str
    lat: float
    lon: float
    station: StationRecord | None


def list_saved_places(user: User) -> list[SavedPlaceEntry]:
    """Return the newest first."""
    places = user.saved_places.order_by("-created_at")
    stations = Station.objects.filter(
        kind__in=list(StationKind), external_id__in=[place.external_id for place in places]
    )
    records = {(station.kind, station.external_id): build_record(station) for station in stations}
    return [
        SavedPlaceEntry(
            kind=StationKind(place.kind),
            external_id=place.external_id,
            name=place.name,
            lat=place.lat,
            lon=place.lon,
            station=records.get((place.kind, place.external_id)),
        )
        for place in places
    ]


def save_place(user: User, station: StationRecord) -> None:
    other_places = user.saved_places.exclude(kind=station.kind, external_id=station.external_id)
    if other_places.count() >= MAX_SAVED_PLACE_COUNT:
        raise ConflictError(
            "saved_place_limit",
            f"A user can save at most {MAX_SAVED_PLACE_COUNT} places.",
            max_count=MAX_SAVED_PLACE_COUNT,
        )
    user.saved_places.update_or_create(
        kind=station.kind,
        external_id=station.external_id,
        defaults={"name": station.name, "lat": station.lat, "lon": station.lon},
    )


def delete_saved_place(user: User, kind: str, external_id: str) -> None:
    """Raise Http404 if `user` has not saved the place."""
    get_object_or_404(user.saved_places, kind=kind, external_id=external_id).delete()
