import logging
from uuid import UUID

from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerUnavailableError

from tarifaro.accounts.consumers import AuthenticatedConsumer
from tarifaro.solar.live.services import build_group_name, filter_due_link
from tarifaro.solar.tasks import poll_inverter
from tarifaro.supplies.selectors import get_electricity_supply

logger = logging.getLogger(__name__)


class SolarLiveConsumer(AuthenticatedConsumer):
    """Sends a supply's readings. Its inverter is polled only while such a socket is open."""

    @property
    def supply_id(self) -> UUID:
        return self.scope["url_route"]["kwargs"]["supply_id"]

    def get_group_name(self) -> str:
        return build_group_name(get_electricity_supply(self.user, self.supply_id).id)

    def handle_heartbeat(self) -> None:
        if not filter_due_link(self.supply_id, timezone.now()).exists():
            return
        try:
            poll_inverter.delay(self.supply_id)
        except BrokerUnavailableError as error:
            logger.error("Queueing a poll failed; the next heartbeat retries: %r", error)
