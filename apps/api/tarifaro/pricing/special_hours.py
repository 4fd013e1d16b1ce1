"""Finds the energy that an advanced offer bills at its special price."""

from dataclasses import dataclass
from functools import cache, cached_property

import numpy as np

from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.calendar import HOURS_PER_DAY, Period
from tarifaro.pricing.offers import Offer, SpecialRule
from tarifaro.pricing.usage import Usage

DAYS_PER_WEEK = 7
CLOCK_HOURS = np.arange(HOURS_PER_DAY)


@dataclass(frozen=True)
class Schedule:
    """Clock hours, ISO weekdays and months. An empty list means all of them."""

    hours: list[int]
    weekdays: list[int]
    months: list[int]

    def __hash__(self) -> int:
        return hash((tuple(self.hours), tuple(self.weekdays), tuple(self.months)))


class SpecialHours:
    def __init__(self, usage: Usage) -> None:
        self.usage = usage
        # Many offers share a schedule or an hour count.
        self.sum_schedule = cache(self.calculate_schedule_kwh)
        self.sum_top_hours = cache(self.calculate_top_hours_kwh)

    def sum_special_kwh(self, offer: Offer) -> FloatArray:
        """Return the kWh at the special price by (period, billing month)."""
        if offer.special_rule == SpecialRule.TOP_HOURS:
            return self.sum_top_hours(offer.special_hour_count)
        return self.sum_schedule(self.choose_schedule(offer))

    def calculate_schedule_kwh(self, schedule: Schedule) -> FloatArray:
        kwh = self.kwh_by_weekday_and_hour
        if schedule.weekdays:
            kwh = kwh[[weekday - 1 for weekday in set(schedule.weekdays)]]
        if schedule.hours:
            kwh = kwh[:, list(set(schedule.hours))]
        applies = np.isin(self.usage.month_numbers, schedule.months) if schedule.months else True
        return kwh.sum(axis=(0, 1)) * applies

    def choose_schedule(self, offer: Offer) -> Schedule:
        """Return the offer's schedule. Where the customer chooses, take the cheapest choice."""
        hours, weekdays = offer.special_hours, offer.special_weekdays
        saving_per_kwh = np.subtract(offer.energy_prices, offer.special_energy_price)
        saving_eur = self.annual_kwh_by_weekday_and_hour @ saving_per_kwh
        match offer.special_rule:
            case SpecialRule.CHOSEN_WEEKDAY:
                weekdays = [int(saving_eur.sum(axis=1).argmax()) + 1]
            case SpecialRule.CHOSEN_HOURS:
                ranked_hours = np.argsort(-saving_eur.sum(axis=0), kind="stable")
                hours = sorted(ranked_hours[: offer.special_hour_count].tolist())
            case SpecialRule.CHOSEN_CONSECUTIVE_HOURS:
                runs = np.add.outer(CLOCK_HOURS, CLOCK_HOURS[: offer.special_hour_count])
                runs %= HOURS_PER_DAY
                hours = runs[saving_eur.sum(axis=0)[runs].sum(axis=1).argmax()].tolist()
        return Schedule(hours, weekdays, offer.special_months)

    def calculate_top_hours_kwh(self, hour_count: int) -> FloatArray:
        # A partly covered month gets its share of the allowance.
        counts = np.rint(hour_count * self.usage.billed_days / self.usage.calendar_days)
        hour_counts = np.bincount(self.usage.month_index)
        starts = np.cumsum(hour_counts) - hour_counts
        ends = starts + np.minimum(counts.astype(np.int64), hour_counts)
        return self.cumulative_ranked_kwh[:, ends] - self.cumulative_ranked_kwh[:, starts]

    @cached_property
    def cumulative_ranked_kwh(self) -> FloatArray:
        """Running kWh by period, over hours sorted by month and then by descending import."""
        usage = self.usage
        order: IntArray = np.lexsort((-usage.import_kwh, usage.month_index))
        kwh = np.zeros((len(Period), len(order) + 1))
        kwh[usage.calendar.period[order], np.arange(len(order)) + 1] = usage.import_kwh[order]
        return kwh.cumsum(axis=1)

    @cached_property
    def kwh_by_weekday_and_hour(self) -> FloatArray:
        """Import by (weekday, clock hour, period, billing month)."""
        usage, calendar = self.usage, self.usage.calendar
        kwh = np.zeros((DAYS_PER_WEEK, HOURS_PER_DAY, len(Period), len(usage.months)))
        cells = (calendar.weekday, calendar.clock_hour, calendar.period, usage.month_index)
        np.add.at(kwh, cells, usage.import_kwh)
        return kwh

    @cached_property
    def annual_kwh_by_weekday_and_hour(self) -> FloatArray:
        return self.kwh_by_weekday_and_hour.sum(axis=3)
