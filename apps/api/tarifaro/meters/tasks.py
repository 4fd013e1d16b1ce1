from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from tarifaro.core.queueing import queue_on_commit
from tarifaro.meters.datadis.login import is_datadis_configured
from tarifaro.meters.models import MeterLink
from tarifaro.meters.reminders import send_due_reminders
from tarifaro.meters.runs import run_link

# A link whose task was lost or killed is due again after this. A duplicate task does nothing.
REQUEUE_INTERVAL = timedelta(minutes=15)


@shared_task
def run_meter_link(link_id: UUID) -> None:
    run_link(link_id)


@shared_task
def run_due_meter_links() -> None:
    """Queue one task per link, so that the failure of one stops no other."""
    if is_datadis_configured():
        now = timezone.now()
        queue_runs(MeterLink.objects.filter(next_run_at__lte=now), now)


@shared_task
def send_meter_reminders() -> None:
    send_due_reminders(timezone.now())


def queue_runs(links: QuerySet[MeterLink], now: datetime) -> None:
    for link_id in links.values_list("id", flat=True):
        open_link = MeterLink.objects.filter(id=link_id).exclude(next_run_at=None)
        if open_link.update(is_running=True, next_run_at=now + REQUEUE_INTERVAL):
            queue_on_commit(run_meter_link, link_id)
