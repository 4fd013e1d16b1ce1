from celery import shared_task
from django.utils import timezone

from tarifaro.accounts import services


@shared_task
def delete_expired_credentials() -> None:
    services.delete_expired_credentials(timezone.now())
