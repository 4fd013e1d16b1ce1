from datetime import timedelta

from django.db import transaction

from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID
from tarifaro.tariffs.market.parsing import DayPrices, parse_price_file
from tarifaro.tariffs.models import MarketPrice


@transaction.atomic
def import_price_file(content: bytes) -> int:
    """Store a file's prices over any earlier revision. Return the number of days."""
    days = parse_price_file(content)
    for day_prices in days:
        store_day_prices(day_prices)
    return len({day_prices.day for day_prices in days})


def store_day_prices(day_prices: DayPrices) -> None:
    day_start = get_day_start(day_prices.day, MADRID)
    MarketPrice.objects.bulk_create(
        (
            MarketPrice(
                hour_start=day_start + timedelta(hours=index), **{day_prices.field_name: price}
            )
            for index, price in enumerate(day_prices.prices)
        ),
        update_conflicts=True,
        unique_fields=["hour_start"],
        update_fields=[day_prices.field_name, "updated_at"],
    )
