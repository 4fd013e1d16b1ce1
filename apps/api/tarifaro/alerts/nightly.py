"""The nightly comparison. PostgreSQL records its progress, so a lost batch is queued again."""

import logging
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from uuid import UUID

from django.conf import settings
from django.db import OperationalError, transaction
from django.db.models import QuerySet
from django.utils import timezone

from tarifaro.alerts.models import SupplyCheck
from tarifaro.alerts.services import send_alert_if_due
from tarifaro.comparisons.services import run_comparison
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

logger = logging.getLogger(__name__)

BATCH_SIZE = 100


def get_last_scheduled_start(now: datetime) -> datetime:
    start_time = time(settings.NIGHTLY_COMPARISON_HOUR, tzinfo=timezone.get_default_timezone())
    start = datetime.combine(timezone.localdate(now), start_time)
    return start if start <= now else start - timedelta(days=1)


def list_pending_supplies(run_start: datetime) -> QuerySet[Supply]:
    """Return the supplies that existed at `run_start` and have not been checked since."""
    return Supply.objects.filter(
        created_at__lte=run_start, user__deletion_requested_at=None
    ).exclude(last_check__checked_at__gte=run_start)


def iterate_pending_batches(run_start: datetime) -> Iterator[list[UUID]]:
    supply_ids = list_pending_supplies(run_start).order_by("id").values_list("id", flat=True)
    batch = list(supply_ids[:BATCH_SIZE])
    while batch:
        yield batch
        batch = list(supply_ids.filter(id__gt=batch[-1])[:BATCH_SIZE])


def check_supplies(supply_ids: list[UUID], run_start: datetime, now: datetime) -> None:
    prices = PriceSnapshot(now)
    for supply_id in supply_ids:
        try:
            check_supply(supply_id, run_start, prices)
        except OperationalError:
            # Each remaining supply would wait for the same connection timeout.
            raise
        except Exception:
            logger.exception("The nightly comparison of supply %s failed.", supply_id)


@transaction.atomic
def check_supply(supply_id: UUID, run_start: datetime, prices: PriceSnapshot) -> None:
    # The row lock serializes workers. Only a later query sees what the previous holder wrote.
    locked_supplies = Supply.objects.select_for_update(of=["self"], no_key=True)
    supply = locked_supplies.select_related("user").filter(id=supply_id).first()
    if supply is None or not list_pending_supplies(run_start).contains(supply):
        return
    send_alert_if_due(supply, run_comparison(supply, prices))
    SupplyCheck(supply=supply, checked_at=prices.now).save()
