"""Completes a partial year. Scaling would take a few winter or summer months' sun for a year's."""

from dataclasses import replace

import numpy as np

from tarifaro.comparisons.household import Household
from tarifaro.pricing.arrays import IntArray
from tarifaro.pricing.calendar import HOURS_PER_DAY, SECONDS_PER_HOUR, HourCalendar, classify_hours
from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.usage import Usage, build_usage
from tarifaro.pricing.zones import Zone


def extend_to_full_year(
    household: Household[ElectricityScenario],
) -> Household[ElectricityScenario]:
    zone = household.supply.zone
    usage = fill_missing_hours(household.scenario.usage, zone)
    market = household.prices.get_market_history(zone).select_hours(usage.hour_starts, zone)
    return replace(household, scenario=replace(household.scenario, usage=usage, market=market))


def fill_missing_hours(usage: Usage, zone: Zone) -> Usage:
    """Repeat, in turn, the known hours that have the same clock hour and kind of day."""
    offsets = np.arange(1 - DAYS_PER_YEAR * HOURS_PER_DAY, 1) * SECONDS_PER_HOUR
    hour_starts = usage.hour_starts[-1] + offsets
    keys = build_profile_keys(classify_hours(hour_starts, zone))
    known_keys = build_profile_keys(usage.calendar)
    is_missing = ~np.isin(hour_starts, usage.hour_starts)

    indexes = np.searchsorted(usage.hour_starts, hour_starts)
    for key in np.unique(keys):
        matches = np.flatnonzero(known_keys == key)
        source_indexes = matches if len(matches) else np.arange(len(known_keys))
        is_target = is_missing & (keys == key)
        indexes[is_target] = np.resize(source_indexes, is_target.sum())
    return build_usage(hour_starts, usage.import_kwh[indexes], usage.export_kwh[indexes], zone)


def build_profile_keys(calendar: HourCalendar) -> IntArray:
    return calendar.is_working_day * HOURS_PER_DAY + calendar.clock_hour
