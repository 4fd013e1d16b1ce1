from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.weather.services import import_weather_file


class Command(ImportCommand):
    help = "Import AEMET's station inventory, its daily values, or a table of daily temperatures."

    def import_file(self, path: Path) -> str:
        parsed = import_weather_file(path.read_bytes())
        return f"imported {len(parsed.stations)} station(s), {len(parsed.temperatures)} value(s)."
