from uuid import UUID

from tarifaro.accounts.consumers import AuthenticatedConsumer, publish_message
from tarifaro.alerts.models import Alert
from tarifaro.alerts.serializers import AlertSerializer


class AlertConsumer(AuthenticatedConsumer):
    def get_group_name(self) -> str:
        return build_group_name(self.user.id)


def publish_alert(alert: Alert) -> None:
    message = {"type": "alert", "alert": AlertSerializer(alert).data}
    publish_message(build_group_name(alert.supply.user_id), message)


def build_group_name(user_id: UUID) -> str:
    return f"alerts.{user_id}"
