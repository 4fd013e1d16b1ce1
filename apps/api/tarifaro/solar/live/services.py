import json
import logging
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from tarifaro.accounts.consumers import publish_message
from tarifaro.consumption.models import Source
from tarifaro.consumption.selectors import get_newest_hour_start
from tarifaro.consumption.services import store_hours
from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import (
    ClientState,
    Credentials,
    InverterAuthError,
    InverterUnreachableError,
    PowerFlows,
)
from tarifaro.solar.live.coverage import list_covered_hours
from tarifaro.solar.live.selectors import SolarLive, get_solar_live, list_readings
from tarifaro.solar.models import SolarLink, SolarLinkStatus, SolarReading
from tarifaro.supplies.models import Supply

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=5)
READING_RETENTION = timedelta(days=2)


def link_inverter(supply: Supply, maker: str, credentials: Credentials, now: datetime) -> SolarLive:
    """Test `credentials` with the maker, then save them. A failure keeps the existing link."""
    state: ClientState = {}
    flows = read_inverter(maker, credentials, state, now)
    values = {
        "maker": maker,
        "credentials": json.dumps(credentials),
        "client_state": json.dumps(state),
        "status": get_status(flows),
        "polled_at": now,
    }
    with transaction.atomic():
        link, _ = SolarLink.objects.update_or_create(supply=supply, defaults=values)
        store_reading(link, flows, now)
    return publish_live(supply, now)


def unlink_inverter(link: SolarLink, now: datetime) -> None:
    link.delete()
    publish_live(link.supply, now)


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


def get_status(flows: PowerFlows) -> SolarLinkStatus:
    return SolarLinkStatus.UNREACHABLE if flows.is_empty else SolarLinkStatus.OK


def store_reading(link: SolarLink, flows: PowerFlows, now: datetime) -> None:
    if flows.is_empty:
        return
    # A maker repeats its last reading while the inverter uploads no new one.
    reading = SolarReading(link=link, **asdict(flows))
    SolarReading.objects.bulk_create([reading], ignore_conflicts=True)
    link.readings.filter(ts__lt=flows.ts - READING_RETENTION).delete()
    store_covered_hours(link, now)


def store_covered_hours(link: SolarLink, now: datetime) -> None:
    newest_start = get_newest_hour_start(link.supply, [Source.INVERTER])
    new_hours = [
        hour
        for hour in list_covered_hours(list_readings(link))
        if newest_start is None or hour.hour_start > newest_start
    ]
    if new_hours:
        store_hours(link.supply, new_hours, Source.INVERTER, now)


def publish_live(supply: Supply, now: datetime) -> SolarLive:
    live = get_solar_live(supply, now)
    message = {"type": "solar_live", "live": live}
    transaction.on_commit(lambda: publish_message(build_group_name(supply.id), message))
    return live


def build_group_name(supply_id: UUID) -> str:
    return f"solar.{supply_id}"
