from pathlib import Path

from tarifaro.core.commands import ImportCommand
from tarifaro.support.importing import import_faq


class Command(ImportCommand):
    help = "Import FAQ entries from TOML files. Without a path, import the bundled ones."
    default_paths = sorted(Path(__file__).parents[2].glob("data/*.toml"))

    def import_file(self, path: Path) -> str:
        return f"imported {import_faq(path.read_bytes())} entries."
