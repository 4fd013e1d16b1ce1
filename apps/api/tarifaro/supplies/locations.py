"""Locates a postcode. One that GeoNames lacks is located at its province's capital."""

from collections.abc import Collection
from typing import NamedTuple

from tarifaro.supplies.models import Postcode
from tarifaro.supplies.provinces import PROVINCE_CAPITALS


class Location(NamedTuple):
    latitude: float
    longitude: float


def locate_postcode(postcode: str) -> Location:
    """`postcode` must match POSTCODE_PATTERN."""
    return locate_postcodes([postcode])[postcode]


def locate_postcodes(postcodes: Collection[str]) -> dict[str, Location]:
    capitals = {postcode: Location(*PROVINCE_CAPITALS[postcode[:2]]) for postcode in postcodes}
    return capitals | {
        row.code: Location(row.latitude, row.longitude)
        for row in Postcode.objects.filter(code__in=postcodes)
    }
