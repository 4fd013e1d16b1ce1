"""Loads what pricing needs to know about a supply."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Generic, TypeVar
from uuid import UUID

import numpy as np

from tarifaro.bills.gas_year import sum_billed_gas_year
from tarifaro.bills.selectors import list_regular_bills
from tarifaro.comparisons.results import GasYear, Window
from tarifaro.consumption.models import Source
from tarifaro.consumption.selectors import HourlySeries, get_newest_hour_start, load_hourly_series
from tarifaro.pricing.calendar import HOURS_PER_DAY
from tarifaro.pricing.electricity import ElectricityScenario, SocialDiscount
from tarifaro.pricing.gas import MAX_ANNUAL_GAS_KWH, GasScenario, get_gas_band
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.usage import build_usage
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import EnergyKind
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.rates import (
    SOCIAL_DISCOUNT_CODES,
    RateTable,
    get_electricity_rates,
    get_gas_rates,
)
from tarifaro.tariffs.selectors import find_band_tariff_id

# In order of precedence. Inverter hours are mostly daylight hours, which would bias a comparison.
COMPARISON_SOURCES = (Source.METER, Source.BILL)
# 30 days, less the hour that the March clock change removes.
MIN_HOUR_COUNT = 30 * HOURS_PER_DAY - 1

Scenario = ElectricityScenario | GasScenario
ScenarioT_co = TypeVar("ScenarioT_co", bound=Scenario, covariant=True)


@dataclass(frozen=True)
class Household(Generic[ScenarioT_co]):
    """Electricity has a `window`, and gas a `gas_year`."""

    supply: Supply
    current_tariff_id: UUID | None
    scenario: ScenarioT_co
    prices: PriceSnapshot
    rates_expired_on: date | None
    window: Window | None = None
    gas_year: GasYear | None = None


def load_household(supply: Supply, prices: PriceSnapshot) -> Household[Scenario] | None:
    """Return None if the supply has too little data for a comparison."""
    if supply.kind == EnergyKind.GAS:
        return load_gas_household(supply, prices)
    return load_electricity_household(supply, prices)


def load_gas_household(supply: Supply, prices: PriceSnapshot) -> Household[GasScenario] | None:
    gas_year = load_gas_year(supply)
    if gas_year is None:
        return None
    rate_table = prices.create_rate_table()
    scenario = GasScenario(gas_year.annual_kwh, get_gas_rates(rate_table, gas_year.gas_toll_band))
    tariff_id = find_band_tariff_id(supply.current_tariff, gas_year.gas_toll_band)
    return Household(supply, tariff_id, scenario, prices, rate_table.expired_on, gas_year=gas_year)


def load_gas_year(supply: Supply) -> GasYear | None:
    billed, stated_kwh = sum_billed_gas_year(supply), supply.annual_gas_kwh
    # The bills of part of a year are never scaled up, but they are a lower bound.
    is_from_bills = billed.is_complete or (
        stated_kwh is not None and billed.energy_kwh > stated_kwh
    )
    if is_from_bills and billed.energy_kwh <= MAX_ANNUAL_GAS_KWH:
        return GasYear(billed.energy_kwh, get_gas_band(billed.energy_kwh), is_from_bills=True)
    if stated_kwh is None:
        return None
    return GasYear(stated_kwh, get_gas_band(stated_kwh), is_from_bills=False)


def load_electricity_household(
    supply: Supply, prices: PriceSnapshot
) -> Household[ElectricityScenario] | None:
    series = load_window_series(supply)
    if series is None:
        return None
    if len(series.hour_starts) < MIN_HOUR_COUNT and not list_regular_bills(supply).exists():
        return None
    return build_household(supply, series, prices)


def load_window_series(supply: Supply) -> HourlySeries | None:
    series = load_latest_year(supply, COMPARISON_SOURCES)
    if series and count_estimated_hours(series) and np.nansum(series.export_kwh) > 0:
        # An estimate has no export, so it would dilute the surplus that the meter shows.
        metered = load_latest_year(supply, [Source.METER])
        if metered and len(metered.hour_starts) >= MIN_HOUR_COUNT:
            return metered
    return series


def load_latest_year(supply: Supply, sources: Sequence[Source]) -> HourlySeries | None:
    """Read the 365 days that end at the newest reading."""
    newest_hour_start = get_newest_hour_start(supply, sources)
    if newest_hour_start is None:
        return None
    end = newest_hour_start + timedelta(hours=1)
    return load_hourly_series(supply, end - timedelta(days=DAYS_PER_YEAR), end, sources)


def count_estimated_hours(series: HourlySeries) -> int:
    return int(np.count_nonzero(series.sources == Source.BILL.value))


def build_household(
    supply: Supply, series: HourlySeries, prices: PriceSnapshot
) -> Household[ElectricityScenario]:
    """Prepare a non-empty `series` of an electricity supply for pricing at today's rates."""
    assert supply.power_p1_kw is not None
    assert supply.power_p2_kw is not None
    power_p1_kw, power_p2_kw = float(supply.power_p1_kw), float(supply.power_p2_kw)
    zone = supply.zone
    usage = build_usage(series.hour_starts, series.import_kwh, series.export_kwh, zone)
    rate_table = prices.create_rate_table()
    scenario = ElectricityScenario(
        usage=usage,
        power_p1_kw=power_p1_kw,
        power_p2_kw=power_p2_kw,
        rates=get_electricity_rates(rate_table, zone, max(power_p1_kw, power_p2_kw)),
        market=prices.get_market_history(zone).select_hours(usage.hour_starts, zone),
        start_month=prices.today.month,
        social_discount=get_social_discount(supply, rate_table),
    )
    window = Window(
        start=usage.calendar.date[0].item(),
        end=usage.calendar.date[-1].item(),
        hour_count=len(usage.hour_starts),
        estimated_hour_count=count_estimated_hours(series),
        covered_days=usage.covered_days,
        annual_kwh=round(usage.annual_import_kwh, 1),
        is_partial=usage.is_partial,
    )
    return Household(
        supply, supply.current_tariff_id, scenario, prices, rate_table.expired_on, window=window
    )


def get_social_discount(supply: Supply, rate_table: RateTable) -> SocialDiscount | None:
    if not supply.social_discount:
        return None
    rate = rate_table.get_value(SOCIAL_DISCOUNT_CODES[supply.social_discount])
    return SocialDiscount(rate, supply.social_discount_limit_kwh)
