from datetime import timedelta

from celery import shared_task
from django.core.cache import cache
from django.utils import timezone

from tarifaro.core.health import HEARTBEAT_KEY, HEARTBEAT_TIMEOUT_SECONDS
from tarifaro.core.models import StoredResponse

RESPONSE_RETENTION = timedelta(hours=1)


@shared_task
def delete_expired_responses() -> None:
    StoredResponse.objects.filter(created_at__lt=timezone.now() - RESPONSE_RETENTION).delete()


@shared_task
def record_heartbeat() -> None:
    cache.set(HEARTBEAT_KEY, True, HEARTBEAT_TIMEOUT_SECONDS)
