from uuid import UUID

from celery import shared_task
from django.utils import timezone

from tarifaro.accounts.consumers import HEARTBEAT_INTERVAL_SECONDS
from tarifaro.solar.live.polling import poll_if_due


# An open screen requests the poll again on each heartbeat, so a delayed task can be dropped.
@shared_task(expires=4 * HEARTBEAT_INTERVAL_SECONDS)
def poll_inverter(supply_id: UUID) -> None:
    poll_if_due(supply_id, timezone.now())
