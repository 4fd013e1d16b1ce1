from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.tariffs.services import import_rates


class Command(ImportCommand):
    help = "Import regulated rates from CSV files. Without a path, import the bundled rates."
    default_paths = [Path(__file__).parents[2] / "data" / "rates.csv"]

    def import_file(self, path: Path) -> str:
        return f"imported {import_rates(path.read_bytes())} rates."
