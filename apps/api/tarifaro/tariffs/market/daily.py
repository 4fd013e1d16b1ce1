"""The PVPC price of each hour of a day, for planning when to use energy."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from statistics import fmean

from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import Zone
from tarifaro.tariffs.market.history import get_pvpc_field_name
from tarifaro.tariffs.models import MarketPrice

RUN_HOUR_COUNT = 3


@dataclass(frozen=True)
class HourPrice:
    hour_start: datetime
    clock_hour: int
    price: float
    is_in_cheapest_run: bool
    is_in_dearest_run: bool


@dataclass(frozen=True)
class PriceDay:
    """EUR/kWh before taxes. The cheapest run covers the clock hours [start, end)."""

    date: date
    mean_price: float
    cheapest_start_hour: int
    cheapest_end_hour: int
    cheapest_mean_price: float
    hours: list[HourPrice]


def list_price_days(today: date, zone: Zone) -> list[PriceDay]:
    """List those of today and tomorrow that are published."""
    days = (get_price_day(today + timedelta(days=offset), zone) for offset in (0, 1))
    return [day for day in days if day]


def get_price_day(day: date, zone: Zone) -> PriceDay | None:
    field_name = get_pvpc_field_name(zone)
    rows = (
        MarketPrice.objects.exclude(**{field_name: None})
        .filter(
            hour_start__gte=get_day_start(day, zone.time_zone),
            hour_start__lt=get_day_start(day + timedelta(days=1), zone.time_zone),
        )
        .order_by("hour_start")
        .values_list("hour_start", field_name)
    )
    if len(rows) < RUN_HOUR_COUNT:
        return None

    clock_hours = [hour_start.astimezone(zone.time_zone).hour for hour_start, _ in rows]
    prices = [float(price) for _, price in rows]
    runs = [range(start, start + RUN_HOUR_COUNT) for start in range(len(rows) - RUN_HOUR_COUNT + 1)]

    def average_run(run: range) -> float:
        return fmean(prices[run.start : run.stop])

    cheapest_run, dearest_run = min(runs, key=average_run), max(runs, key=average_run)
    return PriceDay(
        date=day,
        mean_price=round(fmean(prices), 5),
        cheapest_start_hour=clock_hours[cheapest_run[0]],
        cheapest_end_hour=clock_hours[cheapest_run[-1]] + 1,
        cheapest_mean_price=round(average_run(cheapest_run), 5),
        hours=[
            HourPrice(
                hour_start,
                clock_hours[index],
                prices[index],
                index in cheapest_run,
                index in dearest_run,
            )
            for index, (hour_start, _) in enumerate(rows)
        ],
    )
