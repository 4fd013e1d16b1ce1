from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from tarifaro.bills.drafts.recognition import run_recognition
from tarifaro.bills.models import BillDraft

DRAFT_RETENTION = timedelta(days=1)
REQUEUE_DELAY = timedelta(minutes=2)


@shared_task
def recognize_draft(draft_id: UUID) -> None:
    run_recognition(draft_id)


@shared_task
def requeue_stalled_drafts() -> None:
    """Replace the tasks that were lost because Redis or a worker was down."""
    stalled = BillDraft.objects.filter(
        is_recognizing=True, created_at__lt=timezone.now() - REQUEUE_DELAY
    )
    for draft_id in stalled.values_list("id", flat=True):
        recognize_draft.delay(draft_id)


@shared_task
def delete_expired_drafts() -> None:
    BillDraft.objects.filter(created_at__lt=timezone.now() - DRAFT_RETENTION).delete()
