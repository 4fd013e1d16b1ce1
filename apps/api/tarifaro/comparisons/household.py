"""Loads what pricing needs to know about a supply."""

from dataclasses import dataclass
from datetime import date, timedelta

from tarifaro.comparisons.results import Window
from tarifaro.consumption.models import Source
from tarifaro.consumption.selectors import HourlySeries, get_newest_hour_start, load_hourly_series
from tarifaro.pricing.calendar import HOURS_PER_DAY
from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.usage import build_usage
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.rates import RateTable, get_electricity_rates

# In order of precedence. Inverter hours are mostly daylight hours, which would bias a comparison.
COMPARISON_SOURCES = (Source.METER, Source.BILL)
# 30 days, less the hour that the March clock change removes.
MIN_HOUR_COUNT = 30 * HOURS_PER_DAY - 1
MAX_MISSING_DAYS_IN_FULL_YEAR = 7


@dataclass(frozen=True)
class Household:
    supply: Supply
    scenario: ElectricityScenario
    window: Window
    rates_expired_on: date | None


def load_household(supply: Supply, today: date) -> Household | None:
    """Return None if the supply has too little data for a comparison."""
    series = load_window_series(supply)
    if series is None or len(series.hour_starts) < MIN_HOUR_COUNT:
        return None
    return build_household(supply, series, today)


def load_window_series(supply: Supply) -> HourlySeries | None:
    """Read the 365 days that end at the newest reading."""
    newest_hour_start = get_newest_hour_start(supply, COMPARISON_SOURCES)
    if newest_hour_start is None:
        return None
    end = newest_hour_start + timedelta(hours=1)
    return load_hourly_series(supply, end - timedelta(days=DAYS_PER_YEAR), end, COMPARISON_SOURCES)


def build_household(supply: Supply, series: HourlySeries, today: date) -> Household:
    """Prepare a non-empty `series` for pricing at today's rates."""
    usage = build_usage(series.hour_starts, series.import_kwh, series.export_kwh, supply.zone)
    power_p1_kw, power_p2_kw = float(supply.power_p1_kw), float(supply.power_p2_kw)
    rate_table = RateTable(today)
    rates = get_electricity_rates(rate_table, supply.zone, max(power_p1_kw, power_p2_kw))
    window = Window(
        start=usage.calendar.date[0].item(),
        end=usage.calendar.date[-1].item(),
        hour_count=len(usage.hour_starts),
        covered_days=usage.covered_days,
        annual_kwh=round(usage.annual_import_kwh, 1),
        is_partial=usage.covered_days < DAYS_PER_YEAR - MAX_MISSING_DAYS_IN_FULL_YEAR,
    )
    scenario = ElectricityScenario(usage, power_p1_kw, power_p2_kw, rates)
    return Household(supply, scenario, window, rate_table.expired_on)
