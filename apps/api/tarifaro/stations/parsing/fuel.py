"""Parses the ministry's EstacionesTerrestres JSON file."""

import json
from datetime import datetime

from tarifaro.core.errors import ApplicationError
from tarifaro.pricing.zones import MADRID
from tarifaro.stations.parsing.opening_hours import parse_fuel_hours
from tarifaro.stations.parsing.values import (
    clean_municipality,
    clean_text,
    convert_upper_case,
    parse_number,
)
from tarifaro.stations.records import FuelPrice, FuelType, Publication, StationKind, StationRecord

PRICE_KEYS = {
    FuelType.GASOLINE_95: "Precio Gasolina 95 E5",
    FuelType.GASOLINE_95_PREMIUM: "Precio Gasolina 95 E5 Premium",
    FuelType.GASOLINE_98: "Precio Gasolina 98 E5",
    FuelType.DIESEL: "Precio Gasoleo A",
    FuelType.DIESEL_PREMIUM: "Precio Gasoleo Premium",
    FuelType.RENEWABLE_DIESEL: "Precio Diésel Renovable",
    FuelType.AGRICULTURAL_DIESEL: "Precio Gasoleo B",
    FuelType.LPG: "Precio Gases licuados del petróleo",
    FuelType.CNG: "Precio Gas Natural Comprimido",
    FuelType.LNG: "Precio Gas Natural Licuado",
    FuelType.HYDROGEN: "Precio Hidrogeno",
    FuelType.ADBLUE: "Precio Adblue",
}
MIN_PRICE_EUR, MAX_PRICE_EUR = 0.1, 100


def parse_fuel_file(content: bytes) -> Publication:
    try:
        document = json.loads(content)
        published_at = datetime.strptime(document["Fecha"], "%d/%m/%Y %H:%M:%S").replace(
            tzinfo=MADRID
        )
        entries = [
            (clean_text(row["IDProvincia"]), parse_station(row, published_at))
            for row in document["ListaEESSPrecio"]
        ]
    except (AttributeError, KeyError, RecursionError, TypeError, ValueError) as error:
        message = f"Not an EstacionesTerrestres JSON file: {type(error).__name__}: {error}."
        raise ApplicationError("invalid_file", message) from error
    return Publication(StationKind.FUEL, entries)


def parse_station(row: dict[str, str], published_at: datetime) -> StationRecord:
    address = convert_upper_case(clean_text(row["Dirección"]))
    prices = (FuelPrice(fuel, parse_number(row.get(key) or "")) for fuel, key in PRICE_KEYS.items())
    return StationRecord(
        kind=StationKind.FUEL,
        external_id=clean_text(row["IDEESS"]),
        name=convert_upper_case(clean_text(row["Rótulo"])) or address,
        operator="",
        address=address,
        postcode=clean_text(row["C.P."]),
        municipality=clean_municipality(row["Municipio"]),
        lat=parse_number(row["Latitud"] or ""),
        lon=parse_number(row["Longitud (WGS84)"] or ""),
        opening_hours=parse_fuel_hours(row["Horario"] or ""),
        prices=[price for price in prices if MIN_PRICE_EUR <= price.price_eur <= MAX_PRICE_EUR],
        connectors=[],
        published_at=published_at,
    )
