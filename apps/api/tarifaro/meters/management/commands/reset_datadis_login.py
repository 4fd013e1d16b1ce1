from typing import Any

from django.core.management.base import BaseCommand

from tarifaro.meters.models import DatadisLogin


class Command(BaseCommand):
    help = "Allow one more login with credentials that Datadis refused. Three lock the account."

    def handle(self, *args: Any, **options: Any) -> None:
        DatadisLogin.objects.all().delete()
        self.stdout.write("The next sync logs in to Datadis again.")
