from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.stations.importing import import_fuel_file


class Command(ImportCommand):
    help = "Import the ministry's EstacionesTerrestres JSON file, of Spain or of one province."

    def import_file(self, path: Path) -> str:
        with path.open("rb") as stream:
            return str(import_fuel_file(stream))
