from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import factory
from rest_framework.test import APIClient
from stdnum.es.cups import calc_check_digits

from tarifaro.accounts.models import User
from tarifaro.accounts.sessions import create_session
from tarifaro.consumption.models import Source
from tarifaro.consumption.readings import HourReading
from tarifaro.consumption.services import store_hours
from tarifaro.pricing.calendar import get_day_start
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import MarketPrice, Supplier, Tariff

NOW = datetime(2027, 1, 8, 10, tzinfo=UTC)


def build_cups(number):
    prefix = f"ES0099{number:012}"
    return prefix + calc_check_digits(prefix)


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda number: f"user{number}@example.com")


class SupplierFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Supplier

    name = factory.Sequence(lambda number: f"Supplier {number}")


class TariffFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Tariff

    supplier = factory.SubFactory(SupplierFactory)
    name = factory.Sequence(lambda number: f"Offer {number}")
    type = "fixed"
    energy_price_p1 = Decimal("0.15")
    energy_price_p2 = factory.SelfAttribute("energy_price_p1")
    energy_price_p3 = factory.SelfAttribute("energy_price_p1")
    power_price_p1 = Decimal("0.1")
    power_price_p2 = Decimal("0.02")
    valid_from = date(2026, 12, 1)
    checked_on = date(2026, 12, 1)


class SupplyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Supply

    user = factory.SubFactory(UserFactory)
    cups = factory.Sequence(build_cups)
    alias = "Casa"
    postcode = "28001"
    power_p1_kw = Decimal("4.6")
    power_p2_kw = Decimal("4.6")
    data_changed_at = NOW - timedelta(days=1)


def create_hours(
    supply,
    day_count,
    *,
    end=date(2027, 1, 1),
    import_kwh=0.5,
    export_kwh=None,
    source=Source.METER,
):
    """Store `day_count` x 24 equal hours that end at local midnight of `end`."""
    end_instant = get_day_start(end, supply.zone.time_zone)
    hours = [
        HourReading(end_instant - timedelta(hours=index + 1), import_kwh, export_kwh)
        for index in range(day_count * 24)
    ]
    store_hours(supply, hours, source, datetime.now(UTC))


def create_market_prices(**prices):
    """Store equal prices for each hour of the year that ends at NOW."""
    MarketPrice.objects.bulk_create(
        MarketPrice(hour_start=NOW - timedelta(hours=index), **prices) for index in range(8760)
    )


def create_client(user):
    client = APIClient()
    if user:
        tokens = create_session(user, datetime.now(UTC))
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens.access_token}")
    return client


def get_error_code(response):
    return response.json()["errors"][0]["code"]
