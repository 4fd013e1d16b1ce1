import json
import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import (
    InverterAuthError,
    InverterUnreachableError,
)
from tarifaro.solar.live.readings import get_status, publish_live, store_reading
from tarifaro.solar.models import SolarLink, SolarLinkStatus

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=5)


def filter_due_link(supply_id: UUID, now: datetime) -> QuerySet[SolarLink]:
    links = SolarLink.objects.filter(supply_id=supply_id, polled_at__lte=now - POLL_INTERVAL)
    return links.exclude(status=SolarLinkStatus.AUTH_FAILED)


@transaction.atomic
def claim_due_link(supply_id: UUID, now: datetime) -> SolarLink | None:
    """Return the link to only one of the callers in each POLL_INTERVAL."""
    link = filter_due_link(supply_id, now).select_for_update(no_key=True).first()
    if link:
        link.polled_at = now
        link.save(update_fields=["polled_at"])
    return link


def poll_if_due(supply_id: UUID, now: datetime) -> None:
    link = claim_due_link(supply_id, now)
    if link is None:
        return
    state = json.loads(link.client_state)
    flows = None
    try:
        flows = read_inverter(link.maker, json.loads(link.credentials), state, now)
        status = get_status(flows)
    except (InverterAuthError, InverterUnreachableError) as error:
        logger.warning("Polling link %s failed: %s", link.id, error)
        is_refused = isinstance(error, InverterAuthError)
        status = SolarLinkStatus.AUTH_FAILED if is_refused else SolarLinkStatus.UNREACHABLE

    with transaction.atomic():
        # Matches no row if the user relinked or unlinked during the request.
        claimed_link = SolarLink.objects.filter(id=link.id, polled_at=now)
        if not claimed_link.update(status=status, client_state=json.dumps(state)):
            return
        if flows:
            store_reading(link, flows, now)
        publish_live(link.supply, now)
