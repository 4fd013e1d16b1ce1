from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from tarifaro.bills.drafts.recognition import run_recognition
from tarifaro.bills.models import BillDraft

DRAFT_RETENTION = timedelta(days=1)


@shared_task
def recognize_draft(draft_id: UUID) -> None:
    run_recognition(draft_id)


@shared_task
def delete_expired_drafts() -> None:
    BillDraft.objects.filter(created_at__lt=timezone.now() - DRAFT_RETENTION).delete()
