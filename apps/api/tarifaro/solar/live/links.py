import json
from datetime import datetime

from django.db import transaction

from tarifaro.solar.inverters.makers import read_inverter
from tarifaro.solar.inverters.protocol import (
    ClientState,
    Credentials,
)
from tarifaro.solar.live.readings import get_status, publish_live, store_reading
from tarifaro.solar.live.selectors import SolarLive
from tarifaro.solar.models import SolarLink
from tarifaro.supplies.models import Supply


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
