"""The pages of the Consumption tab."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

import numpy as np

from tarifaro.bills.selectors import list_regular_bills
from tarifaro.comparisons.household import COMPARISON_SOURCES
from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.reports.costs import RangeCost, load_enclosing_year, price_grid
from tarifaro.consumption import aggregates
from tarifaro.consumption.aggregates import ConsumptionBucket, ConsumptionTotal, HourConsumption
from tarifaro.consumption.grid import HourGrid, load_hour_grid
from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DAY, ChartPage, DateRange, get_month_page, get_year_page
from tarifaro.consumption.selectors import get_reading_days
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

# In order of precedence. An inverter's hour shows until the meter's arrives, but is never priced.
CHART_SOURCES = (Source.METER, Source.INVERTER, Source.BILL)
# A longer page is grouped by month.
MAX_DAILY_PAGE_LENGTH = 70 * DAY


class ReportView(StrEnum):
    MONTH = "month"
    YEAR = "year"
    BILL = "bill"


@dataclass(frozen=True)
class ConsumptionReport:
    """For a bill, `cost_eur` is its total and `billed_kwh` its energy."""

    page: ChartPage
    first_reading_date: date | None
    last_reading_date: date | None
    total: ConsumptionTotal
    # The missing hours between the first reading and the last.
    gap_hour_count: int
    inverter_hour_count: int
    cost_eur: float | None
    missing_data: MissingData | None
    billed_kwh: float | None
    has_monthly_buckets: bool
    buckets: list[ConsumptionBucket]


@dataclass(frozen=True)
class ConsumptionResult:
    """`report` is None if the supply has no readings or, for that view, no bills."""

    report: ConsumptionReport | None


@dataclass(frozen=True)
class ConsumptionDay:
    total: ConsumptionTotal
    hours: list[HourConsumption]


def get_consumption(
    supply: Supply, view: str, day: date | None, prices: PriceSnapshot
) -> ConsumptionResult:
    """Report the page of `view` that is nearest to `day`, or the default page."""
    if view == ReportView.BILL:
        return ConsumptionResult(build_bill_report(supply, day or date.max))
    available = get_reading_days(supply, CHART_SOURCES)
    if available is None:
        return ConsumptionResult(None)
    priced_days = get_reading_days(supply, COMPARISON_SOURCES) or available
    is_year = view == ReportView.YEAR
    page = get_year_page(priced_days, day) if is_year else get_month_page(available, day)
    grid = load_hour_grid(supply, page.days, CHART_SOURCES)
    year = load_enclosing_year(supply, page.days, priced_days.end)
    return ConsumptionResult(build_report(page, grid, price_grid(supply, grid, year, prices)))


def build_bill_report(supply: Supply, day: date) -> ConsumptionReport | None:
    # One bill per end date, because that date identifies a page.
    bills = list(
        list_regular_bills(supply).order_by("period_end", "-created_at").distinct("period_end")
    )
    if not bills:
        return None
    index = min(sum(bill.period_end < day for bill in bills), len(bills) - 1)
    bill = bills[index]
    page = ChartPage(
        first_day=bill.first_day,
        last_day=bill.period_end,
        previous_date=bills[index - 1].period_end if index > 0 else None,
        next_date=bills[index + 1].period_end if index + 1 < len(bills) else None,
    )
    grid = load_hour_grid(supply, page.days, CHART_SOURCES)
    return build_report(page, grid, RangeCost(float(bill.total_eur)), float(bill.energy_kwh))


def build_report(
    page: ChartPage, grid: HourGrid, cost: RangeCost, billed_kwh: float | None = None
) -> ConsumptionReport:
    reading_dates = grid.calendar.date[~np.isnan(grid.import_kwh)]
    has_monthly_buckets = page.days.end - page.days.start > MAX_DAILY_PAGE_LENGTH
    return ConsumptionReport(
        page=page,
        first_reading_date=reading_dates[0].item() if len(reading_dates) else None,
        last_reading_date=reading_dates[-1].item() if len(reading_dates) else None,
        total=aggregates.sum_hours(grid),
        gap_hour_count=count_gap_hours(grid),
        inverter_hour_count=int(grid.is_from_inverter.sum()),
        cost_eur=cost.amount_eur,
        missing_data=cost.missing_data,
        billed_kwh=billed_kwh,
        has_monthly_buckets=has_monthly_buckets,
        buckets=aggregates.list_buckets(grid, "M" if has_monthly_buckets else "D"),
    )


def count_gap_hours(grid: HourGrid) -> int:
    return int((np.diff(np.flatnonzero(~np.isnan(grid.import_kwh))) - 1).sum())


def get_consumption_day(supply: Supply, day: date) -> ConsumptionDay:
    grid = load_hour_grid(supply, DateRange(day, day + DAY), CHART_SOURCES)
    hours = aggregates.list_hours(grid, supply.zone.time_zone)
    return ConsumptionDay(aggregates.sum_hours(grid), hours)
