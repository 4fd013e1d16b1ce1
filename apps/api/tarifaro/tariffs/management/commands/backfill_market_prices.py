from datetime import date, timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tarifaro.tariffs.market.download import download_prices, list_downloaders


class Command(BaseCommand):
    help = "Download the market prices from first_day to last_day, both included."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("first_day", type=date.fromisoformat)
        parser.add_argument("last_day", type=date.fromisoformat)

    def handle(self, *args: Any, first_day: date, last_day: date, **options: Any) -> None:
        if not list_downloaders():
            raise CommandError("Neither ESIOS_URL nor OMIE_URL is set.")
        report = download_prices(first_day, last_day + timedelta(days=1))
        self.stdout.write(f"Imported {report.file_count} files.")
        if report.failures:
            raise CommandError("\n".join(["These downloads failed:", *report.failures]))
