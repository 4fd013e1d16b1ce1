from pathlib import Path

from tarifaro.academy.importing import import_academy
from tarifaro.core.commands import ImportCommand


class Command(ImportCommand):
    help = "Import guides and courses from TOML files. Without a path, import the bundled ones."
    default_paths = sorted(Path(__file__).parents[2].glob("data/*.toml"))

    def import_file(self, path: Path) -> str:
        return f"imported {import_academy(path.read_bytes())} guides or courses."
