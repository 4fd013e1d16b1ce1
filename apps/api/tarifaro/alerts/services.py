from datetime import datetime, timedelta

from tarifaro.accounts.models import User
from tarifaro.alerts.models import Alert
from tarifaro.comparisons.results import ComparisonResult, RankedOffer
from tarifaro.supplies.models import Supply

MIN_ALERT_INTERVAL = timedelta(days=7)
ALERT_RETENTION = timedelta(days=90)


def create_alert_if_due(supply: Supply, result: ComparisonResult) -> Alert | None:
    """Alert on the cheapest offer that reaches the threshold. The caller locks `supply`."""
    threshold_eur = supply.user.alert_threshold_eur
    offer = next((offer for offer in result.results if saves_at_least(offer, threshold_eur)), None)
    recent_alerts = supply.alerts.filter(sent_at__gt=result.run_at - MIN_ALERT_INTERVAL)
    if offer is None or recent_alerts.exists():
        return None
    assert offer.saving_eur is not None
    assert result.current_annual_eur is not None
    return Alert.objects.create(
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


def mark_alert_read(alert: Alert) -> None:
    alert.read = True
    alert.save(update_fields=["read"])


def mark_all_alerts_read(user: User) -> None:
    Alert.objects.filter(supply__user=user, read=False).update(read=True)


def delete_old_alerts(now: datetime) -> None:
    Alert.objects.filter(sent_at__lt=now - ALERT_RETENTION).delete()
