from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.tariffs.market.services import import_price_file


class Command(ImportCommand):
    help = "Import REE PVPC (archive 70), REE indicator 1739 and OMIE marginalpdbc files."

    def import_file(self, path: Path) -> str:
        return f"imported {import_price_file(path.read_bytes())} day(s)."
