from uuid import UUID

from django.utils import timezone

from tarifaro.accounts.consumers import AuthenticatedConsumer
from tarifaro.core.queueing import queue_on_commit
from tarifaro.solar.live.polling import filter_due_link
from tarifaro.solar.live.readings import build_group_name
from tarifaro.solar.tasks import poll_inverter
from tarifaro.supplies.selectors import get_electricity_supply


class SolarLiveConsumer(AuthenticatedConsumer):
    """Sends a supply's readings. Its inverter is polled only while such a socket is open."""

    @property
    def supply_id(self) -> UUID:
        return self.scope["url_route"]["kwargs"]["supply_id"]

    def get_group_name(self) -> str:
        return build_group_name(get_electricity_supply(self.user, self.supply_id).id)

    def handle_heartbeat(self) -> None:
        if filter_due_link(self.supply_id, timezone.now()).exists():
            queue_on_commit(poll_inverter, self.supply_id)
