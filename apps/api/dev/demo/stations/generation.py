"""Generates fictional stations around the province capitals, at realistic prices and powers."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

from dev.demo.stations.files import build_fuel_row, build_site
from tarifaro.supplies.provinces import PROVINCE_CAPITALS

# Province code, capital, share of the stations and, on a coast, the bearing of the land.
CITIES = [
    ("28", "Madrid", 8, None),
    ("08", "Barcelona", 4, 315),
    ("46", "València", 3, 270),
    ("41", "Sevilla", 3, None),
    ("50", "Zaragoza", 2, None),
    ("29", "Málaga", 2, 330),
    ("30", "Murcia", 2, None),
    ("03", "Alicante", 2, 315),
    ("48", "Bilbao", 2, 180),
    ("07", "Palma", 1, 30),
    ("35", "Las Palmas de Gran Canaria", 1, 230),
    ("47", "Valladolid", 1, None),
    ("14", "Córdoba", 1, None),
    ("15", "A Coruña", 1, 180),
    ("33", "Oviedo", 1, 180),
    ("06", "Badajoz", 1, 100),
]
BRANDS = ["PETROFARO", "RUTA SUR", "AHORROIL", "GASOLUNA", "EL CRUCE", "CARBURANTES MESETA"]
OPERATORS = ["VOLTIA, S.L.", "RECARGA FICTICIA SA", "ENCHUFARO, S.L.U."]
VENUES = ["Parking", "Hotel", "Centro Comercial", "Supermercado", "Polideportivo"]
STREETS = ["la Estación", "los Olivos", "la Industria", "las Acacias", "la Vega", "los Molinos"]
FUEL_HOURS = ["L-D: 24H", "L-D: 06:00-22:00", "L-V: 07:00-22:00; S: 08:00-14:00 y 16:00-20:00"]
CHARGER_HOURS = ["", "", "Viernes (09:00 - 21:30) Sabado (09:00 - 21:30) Domingo (10:00 - 14:00)"]
# Price key, median price in EUR and share of the stations that sell the fuel.
FUELS = [
    ("Precio Gasolina 95 E5", 1.759, 1),
    ("Precio Gasoleo A", 1.896, 0.98),
    ("Precio Gasoleo Premium", 1.989, 0.5),
    ("Precio Gasolina 98 E5", 1.939, 0.48),
    ("Precio Adblue", 0.9, 0.24),
    ("Precio Gasoleo B", 1.599, 0.16),
    ("Precio Diésel Renovable", 2.059, 0.15),
    ("Precio Gasolina 95 E5 Premium", 1.879, 0.1),
    ("Precio Gases licuados del petróleo", 1.105, 0.1),
    ("Precio Gas Natural Comprimido", 1.646, 0.02),
]
CONNECTOR_SETS = [
    [("iec62196T2", 7400.0), ("domesticF", 3600.0)],
    [("iec62196T2", 22000.0)],
    [("iec62196T2", 22000.0), ("iec62196T2", 11000.0)],
    [("iec62196T2COMBO", 50000.0), ("chademo", 50000.0), ("iec62196T2", 22000.0)],
    [("iec62196T2COMBO", 150000.0), ("iec62196T2", 22000.0)],
]


@dataclass(frozen=True)
class Address:
    province_code: str
    city: str
    street: str
    lat: float
    lon: float


def generate_address(random: Random) -> Address:
    code, city, share, land_bearing = random.choices(CITIES, [city[2] for city in CITIES])[0]
    bearing = random.uniform(0, 360) if land_bearing is None else random.gauss(land_bearing, 20)
    distance_degrees = random.uniform(0.01, 0.12 * math.sqrt(share))
    lat, lon = PROVINCE_CAPITALS[code]
    return Address(
        province_code=code,
        city=city,
        street=random.choice(STREETS),
        lat=round(lat + distance_degrees * math.cos(math.radians(bearing)), 6),
        lon=round(lon + distance_degrees * math.sin(math.radians(bearing)) * 1.3, 6),
    )


def generate_fuel_rows(count: int) -> Iterator[dict[str, str]]:
    random = Random("fuel")
    for index in range(count):
        address = generate_address(random)
        price_factor = random.triangular(0.86, 1.08, 1.02)
        numbers = {
            key: f"{price_eur * price_factor:.2f}9"
            for key, price_eur, share in FUELS
            if random.random() < share
        } | {"Latitud": str(address.lat), "Longitud (WGS84)": str(address.lon)}
        texts = {
            "IDEESS": f"demo-{index}",
            "Rótulo": random.choice(BRANDS),
            "Dirección": f"Avenida de {address.street}, {random.randint(1, 120)}".upper(),
            "C.P.": f"{address.province_code}001",
            "Municipio": address.city,
            "IDProvincia": address.province_code,
            "Horario": random.choice(FUEL_HOURS),
        }
        yield build_fuel_row(texts | {key: text.replace(".", ",") for key, text in numbers.items()})


def generate_sites(count: int, charger_count_per_site: int = 2) -> Iterator[str]:
    random = Random("chargers")
    for index in range(count):
        address = generate_address(random)
        yield build_site(
            site_id=f"demo-{index}",
            name=f"{random.choice(VENUES)} {address.street.title()}",
            operator=random.choice(OPERATORS),
            address=f"Calle de {address.street}, {random.randint(1, 120)}",
            postcode=f"{address.province_code}001",
            municipality=address.city,
            lat=address.lat,
            lon=address.lon,
            hours=random.choice(CHARGER_HOURS),
            connectors=random.choices(CONNECTOR_SETS, [4, 6, 3, 3, 1])[0] * charger_count_per_site,
        )
