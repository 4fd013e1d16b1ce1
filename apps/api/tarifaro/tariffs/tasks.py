import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from tarifaro.tariffs.market.download import download_prices

logger = logging.getLogger(__name__)

# Publishers revise recent days, and a failed download is repeated by the next run.
REVISION_PERIOD = timedelta(days=7)


@shared_task
def download_recent_prices() -> None:
    today = timezone.localdate()
    for failure in download_prices(today - REVISION_PERIOD, today + timedelta(days=2)).failures:
        logger.error("Price download failed: %s", failure)
