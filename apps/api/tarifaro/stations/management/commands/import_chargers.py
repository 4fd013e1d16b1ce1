from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.stations.importing import import_charger_file


class Command(ImportCommand):
    help = "Replace the charging sites with those of DGT's DATEX II file."

    def import_file(self, path: Path) -> str:
        with path.open("rb") as stream:
            return str(import_charger_file(stream))
