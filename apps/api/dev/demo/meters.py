from datetime import datetime, timedelta

from dev.fakes.datadis.state import authorize_operator
from tarifaro.accounts.models import User
from tarifaro.meters.models import MeterLink
from tarifaro.meters.months import list_history_months, record_attempt
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import MeterStatus

DEMO_HOLDER_NIF = "00000000T"


def seed_meter_link(user: User, now: datetime) -> None:
    """Link the demo flat as if its history had just been synced."""
    supply = user.supplies.get(alias="Piso")
    supply.meter_status, supply.last_sync_at = MeterStatus.LINKED, now
    supply.save(update_fields=["meter_status", "last_sync_at"])
    link = MeterLink.objects.create(
        supply=supply,
        base_cups=get_base_cups(supply.cups),
        holder_nif=DEMO_HOLDER_NIF,
        authorization_end=now.date() + timedelta(days=600),
        requested_at=now,
        next_run_at=now + timedelta(days=1),
    )
    for month in list_history_months(now):
        record_attempt(link, month, now, is_complete=True)


def seed_authorizations() -> None:
    """Restore the fake's authorization of each linked supply, in case the cache was emptied."""
    for link in MeterLink.objects.filter(supply__meter_status=MeterStatus.LINKED):
        assert link.authorization_end is not None
        authorize_operator(link.supply, link.holder_nif, link.authorization_end)
