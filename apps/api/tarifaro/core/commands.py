from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tarifaro.core.errors import ApplicationError


class ImportCommand(BaseCommand):
    """Base of the commands that import files given by path."""

    default_paths: list[Path] = []

    def import_file(self, path: Path) -> str:
        """Import the file at `path` and return a one-line summary."""
        raise NotImplementedError

    def add_arguments(self, parser: CommandParser) -> None:
        count = "*" if self.default_paths else "+"
        parser.add_argument("paths", nargs=count, type=Path, default=self.default_paths)

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        for path in paths:
            try:
                self.stdout.write(f"{path.name}: {self.import_file(path)}")
            except (ApplicationError, OSError) as error:
                raise CommandError(f"{path}: {error}") from error
