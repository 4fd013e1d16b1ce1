from uuid import UUID

from django.db.models import prefetch_related_objects

from tarifaro.accounts.consumers import AuthenticatedConsumer
from tarifaro.alerts.models import Alert
from tarifaro.alerts.serializers import AlertSerializer
from tarifaro.core.publishing import publish_messages


class AlertConsumer(AuthenticatedConsumer):
    def get_group_name(self) -> str:
        return build_group_name(self.user.id)


def publish_alerts(alerts: list[Alert]) -> None:
    prefetch_related_objects(alerts, "tariff__supplier")
    items = AlertSerializer(alerts, many=True).data
    publish_messages(
        [
            (build_group_name(alert.supply.user_id), {"type": "alert", "alert": item})
            for alert, item in zip(alerts, items, strict=True)
        ]
    )


def build_group_name(user_id: UUID) -> str:
    return f"alerts.{user_id}"
