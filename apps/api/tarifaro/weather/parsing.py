"""Parses AEMET's station inventory and daily values."""

import re
from dataclasses import dataclass, field
from datetime import date

from tarifaro.core.cells import normalize_decimal, parse_date
from tarifaro.core.errors import ApplicationError
from tarifaro.weather.models import (
    STATION_ID_LENGTH,
    TEMPERATURE_RANGE_C,
    DailyTemperature,
    WeatherStation,
)
from tarifaro.weather.records import Record, read_weather_records

# Degrees, minutes, seconds (which can be 60) and hemisphere.
COORDINATE = re.compile(r"(\d\d)(\d\d)(\d\d)([NSEW])")
STATION_ID = re.compile(rf"[0-9A-Z]{{1,{STATION_ID_LENGTH}}}")


@dataclass
class WeatherFile:
    """Unsaved rows by primary key, so that the last of two equal keys counts."""

    stations: dict[str, WeatherStation] = field(default_factory=dict)
    temperatures: dict[tuple[str, date], DailyTemperature] = field(default_factory=dict)


def parse_weather_file(content: bytes) -> WeatherFile:
    parsed = WeatherFile()
    for index, record in enumerate(read_weather_records(content)):
        try:
            if "latitud" in record:
                station = parse_station(record)
                parsed.stations[station.id] = station
            elif day := parse_day(record):
                parsed.temperatures[day.station_id, day.date] = day
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            raise ApplicationError("invalid_row", f"Record {index + 1}: {error!r}.") from error
    return parsed


def parse_station(record: Record) -> WeatherStation:
    return WeatherStation(
        id=parse_station_id(record["indicativo"]),
        name=" ".join(record["nombre"].replace("\0", "").split()),
        latitude=parse_coordinate(record["latitud"]),
        longitude=parse_coordinate(record["longitud"]),
    )


def parse_day(record: Record) -> DailyTemperature | None:
    """Return None for a record without a mean temperature."""
    station_id, day = parse_station_id(record["indicativo"]), parse_date(record["fecha"])
    mean_c, min_c, max_c = (parse_temperature(record.get(key)) for key in ("tmed", "tmin", "tmax"))
    if mean_c is None:
        return None
    return DailyTemperature(
        station_id=station_id, date=day, mean_c=mean_c, min_c=min_c, max_c=max_c
    )


def parse_station_id(text: str) -> str:
    if not STATION_ID.fullmatch(text.strip()):
        raise ValueError(f"{text!r} is not a station id")
    # A spreadsheet drops the leading zeros of 0076.
    return text.strip().zfill(4)


def parse_coordinate(text: str) -> float:
    if not (match := COORDINATE.fullmatch(text)):
        raise ValueError(f"{text!r} is not DDMMSS with a hemisphere")
    degrees = int(match[1]) + int(match[2]) / 60 + int(match[3]) / 3600
    return -degrees if match[4] in "SW" else degrees


def parse_temperature(value: str | float | None) -> float | None:
    if value is None or value == "":
        return None
    temperature_c = float(normalize_decimal(str(value)))
    minimum, maximum = TEMPERATURE_RANGE_C
    if not minimum <= temperature_c <= maximum:
        raise ValueError(f"temperature {value!r} is not between {minimum} and {maximum}")
    return temperature_c
