from datetime import datetime, timedelta

from tarifaro.accounts.models import User
from tarifaro.alerts.models import Alert
from tarifaro.comparisons.results import ComparisonResult, RankedOffer
from tarifaro.supplies.models import Supply

MIN_ALERT_INTERVAL = timedelta(days=7)
ALERT_RETENTION = timedelta(days=90)


def build_alert(supply: Supply, result: ComparisonResult) -> Alert | None:
    """Return an unsaved alert for the cheapest offer that reaches the user's threshold."""
    threshold_eur = supply.user.alert_threshold_eur
    offer = next((offer for offer in result.results if saves_at_least(offer, threshold_eur)), None)
    if offer is None:
        return None
    assert offer.saving_eur is not None
    assert result.current_annual_eur is not None
    return Alert(
        supply=supply,
        tariff_id=offer.tariff_id,
        saving_eur=offer.saving_eur,
        current_annual_eur=result.current_annual_eur,
        sent_at=result.run_at,
    )


def saves_at_least(offer: RankedOffer, threshold_eur: int) -> bool:
    """An hourly-priced offer must also save that much at the recent market level."""
    if offer.saving_eur is None or offer.saving_eur < threshold_eur:
        return False
    return offer.recent_saving_eur is None or offer.recent_saving_eur >= threshold_eur


def save_due_alerts(alerts: list[Alert], now: datetime) -> list[Alert]:
    """Save the alerts whose supply has no recent one. The caller holds the supplies' row locks."""
    recent_alerts = Alert.objects.filter(
        supply__in=[alert.supply_id for alert in alerts], sent_at__gt=now - MIN_ALERT_INTERVAL
    )
    alerted_ids = set(recent_alerts.values_list("supply_id", flat=True))
    return Alert.objects.bulk_create(
        alert for alert in alerts if alert.supply_id not in alerted_ids
    )


def mark_alert_read(alert: Alert) -> None:
    alert.read = True
    alert.save(update_fields=["read"])


def mark_all_alerts_read(user: User) -> None:
    Alert.objects.filter(supply__user=user, read=False).update(read=True)


def delete_old_alerts(now: datetime) -> None:
    Alert.objects.filter(sent_at__lt=now - ALERT_RETENTION).delete()
