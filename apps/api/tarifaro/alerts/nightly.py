"""The nightly comparison. PostgreSQL records its progress, so a lost batch is queued again."""

import logging
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from uuid import UUID

from django.conf import settings
from django.db import OperationalError, transaction
from django.db.models import QuerySet
from django.utils import timezone

from tarifaro.alerts.consumers import publish_alerts
from tarifaro.alerts.models import Alert, SupplyCheck
from tarifaro.alerts.services import create_alert_if_due
from tarifaro.comparisons.services import run_comparison
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

logger = logging.getLogger(__name__)

BATCH_SIZE = 100


def get_last_scheduled_start(now: datetime) -> datetime:
    start_time = time(settings.NIGHTLY_COMPARISON_HOUR, tzinfo=timezone.get_default_timezone())
    start = datetime.combine(timezone.localdate(now), start_time)
    return start if start <= now else start - timedelta(days=1)


def list_watched_supplies() -> QuerySet[Supply]:
    return Supply.objects.filter(user__deletion_requested_at=None)


def iterate_pending_batches(run_start: datetime) -> Iterator[list[UUID]]:
    """Yield the supplies that existed at `run_start` and have not been checked since."""
    supply_ids = (
        list_watched_supplies()
        .filter(created_at__lte=run_start)
        .exclude(last_check__checked_at__gte=run_start)
        .order_by("id")
        .values_list("id", flat=True)
    )
    batch = list(supply_ids[:BATCH_SIZE])
    while batch:
        yield batch
        batch = list(supply_ids.filter(id__gt=batch[-1])[:BATCH_SIZE])


def check_supplies(supply_ids: list[UUID], run_start: datetime, now: datetime) -> None:
    prices = PriceSnapshot(now)
    alerts = []
    for supply_id in supply_ids:
        try:
            if alert := check_supply(supply_id, run_start, prices):
                alerts.append(alert)
        except OperationalError:
            # Each remaining supply would wait for the same connection timeout.
            raise
        except Exception:
            logger.exception("The nightly comparison of supply %s failed.", supply_id)
    publish_alerts(alerts)


@transaction.atomic
def check_supply(supply_id: UUID, run_start: datetime, prices: PriceSnapshot) -> Alert | None:
    # The row lock serializes workers. Only a later query sees what the previous holder wrote.
    supplies = list_watched_supplies().select_for_update(of=["self"], no_key=True)
    supply = supplies.select_related("user").filter(id=supply_id).first()
    checks = SupplyCheck.objects.filter(supply_id=supply_id, checked_at__gte=run_start)
    if supply is None or checks.exists():
        return None
    SupplyCheck(supply=supply, checked_at=prices.now).save()
    return create_alert_if_due(supply, run_comparison(supply, prices))
