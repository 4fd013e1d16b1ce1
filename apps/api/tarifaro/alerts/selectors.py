from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from tarifaro.accounts.models import User
from tarifaro.alerts.models import Alert

MAX_LISTED_ALERT_COUNT = 100


def list_newest_alerts(user: User) -> QuerySet[Alert]:
    # Many alerts share a supply or a tariff, which a join would build once for each.
    alerts = Alert.objects.filter(supply__user=user).prefetch_related("supply", "tariff__supplier")
    return alerts.order_by("-sent_at", "-saving_eur", "id")[:MAX_LISTED_ALERT_COUNT]


def get_alert(user: User, alert_id: UUID) -> Alert:
    return get_object_or_404(Alert, supply__user=user, id=alert_id)
