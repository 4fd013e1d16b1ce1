from celery import shared_task
from django.utils import timezone

from tarifaro.support import mail


@shared_task
def send_pending_mail() -> None:
    mail.send_pending_mail(timezone.now())
