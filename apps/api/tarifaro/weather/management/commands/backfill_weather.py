from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from tarifaro.weather.download import download_weather, is_aemet_configured


class Command(BaseCommand):
    help = "Download AEMET's station inventory and past daily temperatures."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--days", type=int, default=730)

    def handle(self, *args: Any, days: int, **options: Any) -> None:
        if not is_aemet_configured():
            raise CommandError("Set AEMET_URL and AEMET_API_KEY, or use import_weather.")
        today = timezone.localdate()
        if failures := download_weather(today - timedelta(days=days), today):
            raise CommandError("\n".join(failures))
        self.stdout.write(f"Imported the temperatures of the last {days} day(s).")
