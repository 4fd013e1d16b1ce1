from datetime import datetime

from dev.logins import DEMO_EMAIL
from tarifaro.alerts.nightly import check_supplies
from tarifaro.supplies.models import Supply


def seed_alerts(now: datetime) -> None:
    """Run the nightly comparison for the demo user. It needs the market prices."""
    supply_ids = Supply.objects.filter(user__email=DEMO_EMAIL).values_list("id", flat=True)
    check_supplies(list(supply_ids), run_start=now, now=now)
