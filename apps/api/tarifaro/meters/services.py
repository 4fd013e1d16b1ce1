from datetime import datetime

from django.db import transaction

from tarifaro.core.errors import ConflictError
from tarifaro.meters.datadis.login import is_datadis_configured
from tarifaro.meters.locks import lock_supply
from tarifaro.meters.models import MeterLink
from tarifaro.meters.runs import set_meter_status
from tarifaro.meters.tasks import queue_runs
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import MeterStatus, Supply

# Each pending request holds one end date, which a holder could enter by mistake.
MAX_PENDING_COUNT_PER_CUPS = 3


@transaction.atomic
def request_link(supply: Supply, holder_nif: str, now: datetime) -> None:
    """Replace any link of `supply` with a pending one."""
    check_datadis_configured()
    revoke_link(supply)
    base_cups = get_base_cups(supply.cups)
    pending = MeterLink.objects.filter(
        base_cups=base_cups, supply__meter_status=MeterStatus.PENDING
    )
    if pending.count() >= MAX_PENDING_COUNT_PER_CUPS:
        message = f"The cups already has {MAX_PENDING_COUNT_PER_CUPS} pending requests."
        raise ConflictError("meter_requests_exceeded", message)
    MeterLink.objects.create(
        supply=supply, base_cups=base_cups, holder_nif=holder_nif, requested_at=now, next_run_at=now
    )
    set_meter_status(supply, MeterStatus.PENDING)
    request_run(supply, now)


def request_run(supply: Supply, now: datetime) -> None:
    check_datadis_configured()
    if supply.meter_status not in (MeterStatus.PENDING, MeterStatus.LINKED):
        raise ConflictError("meter_not_linked", f"meter_status is {supply.meter_status}.")
    queue_runs(MeterLink.objects.filter(supply=supply), now)


@transaction.atomic
def revoke_link(supply: Supply) -> None:
    """Delete the link and its ID number. The readings stay."""
    lock_supply(supply.id)
    MeterLink.objects.filter(supply=supply).delete()
    supply.meter_status, supply.last_sync_at = MeterStatus.NONE, None
    supply.save(update_fields=["meter_status", "last_sync_at"])


def check_datadis_configured() -> None:
    if not is_datadis_configured():
        message = "DATADIS_URL, DATADIS_USERNAME or DATADIS_PASSWORD is not set."
        raise ConflictError("meter_not_configured", message)
