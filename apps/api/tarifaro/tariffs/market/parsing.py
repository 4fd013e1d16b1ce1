"""Parses REE's PVPC file (archive 70), REE's indicator 1739 and OMIE's marginalpdbc file."""

import json
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any

from tarifaro.core.cells import normalize_decimal, parse_date
from tarifaro.core.errors import ApplicationError
from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID

KWH_PER_MWH = 1000
MAX_PRICE_EUR_PER_KWH = 10
SURPLUS_INDICATOR_ID = 1739
OMIE_HEADER = "MARGINALPDBC"
OMIE_TERMINATOR = "*"


@dataclass(frozen=True)
class DayPrices:
    """The hourly EUR/kWh of one MarketPrice field, from midnight in Madrid."""

    field_name: str
    day: date
    prices: list[Decimal]


def parse_price_file(content: bytes) -> list[DayPrices]:
    """Recognize the format by content. A file that is not yet published gives no days."""
    try:
        text = content.decode("utf-8-sig").strip()
        if text.startswith(OMIE_HEADER):
            return parse_omie_file(text)
        document = json.loads(text)
        if "PVPC" in document:
            return parse_pvpc_rows(document["PVPC"])
        if str(document.get("message")).startswith("No values"):
            return []
        return parse_indicator(document["indicator"])
    except (ValueError, LookupError, TypeError, AttributeError, OverflowError) as error:
        message = f"Not a valid PVPC, indicator 1739 or marginalpdbc file: {error}"
        raise ApplicationError("price_file_invalid", message) from error


def parse_pvpc_rows(rows: list[dict[str, str]]) -> list[DayPrices]:
    # The labels order the rows, but are not clock times on a clock-change day.
    sorted_rows = sorted(rows, key=lambda row: row["Hora"])
    return [
        day_prices
        for field_name, column in (("pvpc", "PCB"), ("pvpc_ceuta_melilla", "CYM"))
        for day_prices in group_by_day(
            field_name, [(parse_date(row["Dia"]), row[column]) for row in sorted_rows]
        )
    ]


def parse_indicator(indicator: dict[str, Any]) -> list[DayPrices]:
    if indicator["id"] != SURPLUS_INDICATOR_ID:
        raise ValueError(f"indicator id is {indicator['id']!r}")
    values = sorted(
        (datetime.fromisoformat(item["datetime_utc"]), str(item["value"]))
        for item in indicator["values"]
    )
    dated_values = [(start.astimezone(MADRID).date(), value) for start, value in values]
    return group_by_day("surplus", dated_values)


def parse_omie_file(text: str) -> list[DayPrices]:
    _, *lines, terminator = text.split()
    if terminator.rstrip(";") != OMIE_TERMINATOR:
        raise ValueError(f"the final {OMIE_TERMINATOR!r} line is missing")
    rows = []
    for line in lines:
        year, month, day, period, _portugal_price, spain_price = line.rstrip(";").split(";")
        rows.append((date(int(year), int(month), int(day)), int(period), spain_price))
    return group_by_day("wholesale", [(row_date, price) for row_date, _, price in sorted(rows)])


def group_by_day(field_name: str, dated_values: list[tuple[date, str]]) -> list[DayPrices]:
    """`dated_values` are EUR/MWh in chronological order."""
    prices_by_day = defaultdict(list)
    for day, value in dated_values:
        prices_by_day[day].append(Decimal(normalize_decimal(value)) / KWH_PER_MWH)
    return [
        DayPrices(field_name, day, convert_to_hourly(day, prices))
        for day, prices in prices_by_day.items()
    ]


def convert_to_hourly(day: date, prices: list[Decimal]) -> list[Decimal]:
    """Validate a whole day. Quarter-hour prices are averaged, as household meters are billed."""
    if not any(prices):
        raise ValueError(f"every price of {day} is zero, which marks a placeholder")
    if max(map(abs, prices)) > MAX_PRICE_EUR_PER_KWH:
        raise ValueError(f"a price of {day} exceeds {MAX_PRICE_EUR_PER_KWH} EUR/kWh")
    day_length = get_day_start(day + timedelta(days=1), MADRID) - get_day_start(day, MADRID)
    hour_count = day_length // timedelta(hours=1)
    if len(prices) == hour_count:
        return prices
    if len(prices) != 4 * hour_count:
        raise ValueError(f"{day} has {len(prices)} prices for {hour_count} hours")
    return [sum(prices[index : index + 4], Decimal(0)) / 4 for index in range(0, len(prices), 4)]
