from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.tariffs.services import import_tariffs


class Command(ImportCommand):
    help = "Import catalogue offers from CSV files. Without a path, import the starter catalogue."
    default_paths = sorted(Path(__file__).parents[2].glob("data/*tariffs.csv"))

    def import_file(self, path: Path) -> str:
        return f"imported {import_tariffs(path.read_bytes())} offers."
