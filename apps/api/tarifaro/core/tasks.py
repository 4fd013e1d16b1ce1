from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from tarifaro.core.models import StoredResponse

RESPONSE_RETENTION = timedelta(hours=1)


@shared_task
def delete_expired_responses() -> None:
    StoredResponse.objects.filter(created_at__lt=timezone.now() - RESPONSE_RETENTION).delete()
