"""The date ranges through which the charts page."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.money import DAYS_PER_YEAR, MONTHS_PER_YEAR

DAY = timedelta(days=1)
YEAR = DAYS_PER_YEAR * DAY
# A month with fewer days of data is not the default page.
MIN_DEFAULT_MONTH_LENGTH = 7 * DAY


@dataclass(frozen=True)
class DateRange:
    """The local days in [start, end)."""

    start: date
    end: date

    def clamp_day(self, day: date) -> date:
        return min(max(day, self.start), self.end - DAY)

    def get_instants(self, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
        return get_day_start(self.start, time_zone), get_day_start(self.end, time_zone)


@dataclass(frozen=True)
class ChartPage:
    """`previous_date` and `next_date` request the adjacent pages, and are None at the ends."""

    first_day: date
    last_day: date
    previous_date: date | None
    next_date: date | None

    @property
    def days(self) -> DateRange:
        return DateRange(self.first_day, self.last_day + DAY)


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after that of `day`."""
    year_offset, month_index = divmod(day.month - 1 + month_count, MONTHS_PER_YEAR)
    return date(day.year + year_offset, month_index + 1, 1)


def get_month_range(day: date) -> DateRange:
    return DateRange(add_months(day, 0), add_months(day, 1))


def get_month_page(available: DateRange, day: date | None) -> ChartPage:
    day = available.clamp_day(day or available.end - MIN_DEFAULT_MONTH_LENGTH)
    return build_page(get_month_range(day), available)


def get_year_page(available: DateRange, day: date | None) -> ChartPage:
    """Years count back from the end of `available`, so the latest is the comparison window."""
    last_day = available.end - DAY
    end = available.end - (last_day - available.clamp_day(day or last_day)) // YEAR * YEAR
    return build_page(DateRange(end - YEAR, end), available)


def build_page(days: DateRange, available: DateRange) -> ChartPage:
    return ChartPage(
        first_day=days.start,
        last_day=days.end - DAY,
        previous_date=days.start - DAY if days.start > available.start else None,
        next_date=days.end if days.end < available.end else None,
    )
