from celery import shared_task
from django.conf import settings

from tarifaro.stations.download import download_charger_file, download_fuel_file


@shared_task
def download_fuel_prices() -> None:
    if settings.FUEL_PRICES_URL:
        download_fuel_file(settings.FUEL_PRICES_URL)


@shared_task
def download_chargers() -> None:
    if settings.CHARGERS_URL:
        download_charger_file(settings.CHARGERS_URL)
