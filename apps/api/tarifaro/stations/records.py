"""What the parsers read from a publisher's file and the API returns."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum


class StationKind(StrEnum):
    FUEL = "fuel"
    EV = "ev"


class FuelType(StrEnum):
    GASOLINE_95 = "gasoline_95"
    GASOLINE_95_PREMIUM = "gasoline_95_premium"
    GASOLINE_98 = "gasoline_98"
    DIESEL = "diesel"
    DIESEL_PREMIUM = "diesel_premium"
    RENEWABLE_DIESEL = "renewable_diesel"
    AGRICULTURAL_DIESEL = "agricultural_diesel"
    LPG = "lpg"
    CNG = "cng"
    LNG = "lng"
    HYDROGEN = "hydrogen"
    ADBLUE = "adblue"


class ConnectorType(StrEnum):
    TYPE_2 = "type_2"
    CCS2 = "ccs2"
    CHADEMO = "chademo"
    SCHUKO = "schuko"
    OTHER = "other"


@dataclass(frozen=True)
class FuelPrice:
    fuel: FuelType
    price_eur: float


@dataclass(frozen=True)
class ConnectorGroup:
    type: ConnectorType
    power_kw: float | None
    count: int


@dataclass(frozen=True)
class OpeningHours:
    """Consecutive weekdays, Monday being 1, with the same `intervals`, such as `06:00-22:00`."""

    first_weekday: int
    last_weekday: int
    intervals: list[str]


@dataclass(frozen=True)
class StationRecord:
    kind: StationKind
    external_id: str
    name: str
    operator: str
    address: str
    postcode: str
    municipality: str
    lat: float
    lon: float
    opening_hours: list[OpeningHours]
    prices: list[FuelPrice]
    connectors: list[ConnectorGroup]
    published_at: datetime


@dataclass(frozen=True)
class Publication:
    """A file's stations, paired with their province codes. A code is empty if unknown."""

    kind: StationKind
    entries: list[tuple[str, StationRecord]]
