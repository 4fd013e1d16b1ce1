from datetime import datetime, timedelta
from pathlib import Path

from django.core.management import call_command
from django.db import transaction

from dev.demo.academy import seed_academy, seed_support
from dev.demo.alerts import seed_alerts
from dev.demo.bills import seed_bills
from dev.demo.market_prices import seed_market_prices
from dev.demo.meters import seed_authorizations, seed_meter_link
from dev.demo.solar import seed_solar_link, seed_solar_readings
from dev.demo.stations.seed import seed_stations
from dev.demo.supplies import seed_supplies
from dev.demo.weather import seed_weather
from dev.logins import DEMO_EMAIL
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
    seed_bills(user, now)
    seed_meter_link(user, now)
    seed_solar_link(user, now)
    seed_academy(user)
    seed_support(user, now)


def refresh_dated_data(now: datetime) -> None:
    """Bring the demo data that ages, such as prices and weather, up to `now`."""
    seed_market_prices(now)
    seed_authorizations()
    seed_weather(now)
    seed_alerts(now)
    seed_solar_readings(now)
    seed_stations(now)
