from datetime import datetime, timedelta
from pathlib import Path

from django.core.management import call_command
from django.db import transaction

from dev.demo.supplies import seed_supplies
from dev.logins import DEMO_EMAIL
from dev.wiring import academy, alerts, bills, meters, solar, stations
from tarifaro.accounts.models import User
from tarifaro.tariffs.models import Promotion, Supplier

FICTIONAL_TARIFFS_PATH = Path(__file__).parent / "data" / "tariffs.csv"


@transaction.atomic
def seed_database(now: datetime) -> None:
    call_command("import_rates")
    call_command("import_tariffs")
    call_command("import_tariffs", FICTIONAL_TARIFFS_PATH)
    Promotion.objects.create(
        supplier=Supplier.objects.get(name="Ficticia Luz"),
        text="20 € de descuento en tu primera factura.",
        text_en="€20 off your first bill.",
        referral_code="FARO20",
        valid_to=now.date() + timedelta(days=180),
    )
    user = User.objects.create(email=DEMO_EMAIL)
    seed_supplies(user, now)
    bills.seed_once(user, now)
    meters.seed_once(user, now)
    alerts.seed_once(user, now)
    solar.seed_once(user, now)
    stations.seed_once(user, now)
    academy.seed_once(user, now)
