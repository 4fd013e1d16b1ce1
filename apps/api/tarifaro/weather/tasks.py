import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from tarifaro.weather.download import download_weather, get_key_expiry, is_aemet_configured

logger = logging.getLogger(__name__)

# Values arrive about 3 days late, and a failed download is repeated by the next run.
REVISION_PERIOD = timedelta(days=14)
KEY_WARNING_PERIOD = timedelta(days=14)


@shared_task
def download_recent_weather() -> None:
    if not is_aemet_configured():
        return
    key_expiry = get_key_expiry()
    if key_expiry and key_expiry - timezone.now() < KEY_WARNING_PERIOD:
        logger.error("AEMET_API_KEY expires on %s. Request a new key.", key_expiry.date())
    today = timezone.localdate()
    for failure in download_weather(today - REVISION_PERIOD, today):
        logger.error("Weather download failed: %s", failure)
