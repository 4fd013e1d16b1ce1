from datetime import datetime
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from tarifaro.alerts import nightly, services

# The next `resume_nightly_comparison` replaces a batch that has waited this long.
BATCH_EXPIRY_SECONDS = 3600


@shared_task
def start_nightly_comparison() -> None:
    queue_pending_batches(timezone.now())


@shared_task
def resume_nightly_comparison() -> None:
    """Queue what the last scheduled run missed because a process or Redis was down."""
    queue_pending_batches(nightly.get_last_scheduled_start(timezone.now()))


def queue_pending_batches(run_start: datetime) -> None:
    for supply_ids in nightly.iterate_pending_batches(run_start):
        check_supplies.apply_async((supply_ids, run_start), expires=BATCH_EXPIRY_SECONDS)


@shared_task
def check_supplies(supply_ids: list[UUID], run_start: datetime) -> None:
    nightly.check_supplies(supply_ids, run_start, timezone.now())


@shared_task
def delete_old_alerts() -> None:
    services.delete_old_alerts(timezone.now())
