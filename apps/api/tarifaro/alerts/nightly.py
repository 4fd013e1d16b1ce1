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
from tarifaro.alerts.services import build_alert, save_due_alerts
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
    alerts_by_supply = {}
    for supply in list_pending_supplies(run_start).filter(id__in=supply_ids).select_related("user"):
        try:
            alerts_by_supply[supply] = build_alert(supply, run_comparison(supply, prices))
        except OperationalError:
            # Each remaining supply would wait for the same connection timeout.
            raise
        except Exception:
            logger.exception("The nightly comparison of supply %s failed.", supply.id)
    publish_alerts(record_checks(alerts_by_supply, now))


@transaction.atomic
def record_checks(alerts_by_supply: dict[Supply, Alert | None], now: datetime) -> list[Alert]:
    """Mark the supplies as checked and return the alerts that were saved."""
    supplies = lock_unchanged_supplies(list(alerts_by_supply))
    SupplyCheck.objects.bulk_create(
        [SupplyCheck(supply=supply, checked_at=now) for supply in supplies],
        update_conflicts=True,
        unique_fields=["supply"],
        update_fields=["checked_at"],
    )
    alerts = [alert for supply in supplies if (alert := alerts_by_supply[supply])]
    return save_due_alerts(alerts, now)


def lock_unchanged_supplies(supplies: list[Supply]) -> list[Supply]:
    """A supply that was edited during its comparison is left pending."""
    # Every worker locks in id order, so overlapping batches cannot deadlock.
    rows = Supply.objects.filter(id__in=[supply.id for supply in supplies]).order_by("id")
    change_times = dict(rows.select_for_update(no_key=True).values_list("id", "data_changed_at"))
    return [supply for supply in supplies if change_times.get(supply.id) == supply.data_changed_at]
