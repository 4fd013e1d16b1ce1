from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.supplies.geonames import import_postcodes


class Command(ImportCommand):
    help = "Import the GeoNames postal code file of Spain (ES.zip or ES.txt)."

    def import_file(self, path: Path) -> str:
        return f"imported {import_postcodes(path.read_bytes())} postcode(s)."
