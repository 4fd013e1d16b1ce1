"""Decides which months a sync reads, and with which query."""

from datetime import date, datetime, timedelta

from django.utils import timezone

from tarifaro.consumption.ranges import add_months
from tarifaro.meters.datadis.client import MonthSpan
from tarifaro.meters.datadis.query_log import QUERY_INTERVAL, claim_query
from tarifaro.meters.models import MeterLink, MeterMonth

# Datadis serves the current month and the 23 before it.
HISTORY_MONTH_COUNT = 24
# Distributors revise readings when they bill, and surplus can arrive weeks late.
RECENT_MONTH_COUNT = 3
MAX_RETRY_DAYS = 30


def list_history_months(now: datetime) -> list[date]:
    """List the first day of each month that Datadis serves, newest first."""
    return [add_months(timezone.localdate(now), -index) for index in range(HISTORY_MONTH_COUNT)]


def list_due_months(link: MeterLink, now: datetime) -> list[date]:
    attempts = {attempt.month: attempt for attempt in link.months.all()}
    return [
        month
        for index, month in enumerate(list_history_months(now))
        if month not in attempts or is_due(attempts[month], index < RECENT_MONTH_COUNT, now)
    ]


def is_due(attempt: MeterMonth, is_recent: bool, now: datetime) -> bool:
    """An older month is read again only while incomplete, at doubling intervals."""
    elapsed = now - attempt.attempted_at
    if elapsed < QUERY_INTERVAL:
        return False
    if is_recent:
        return True
    retry_days = min(2 ** (attempt.incomplete_count - 1), MAX_RETRY_DAYS)
    return attempt.incomplete_count > 0 and elapsed >= timedelta(days=retry_days)


def claim_span(base_cups: str, month: date, now: datetime) -> MonthSpan | None:
    """Reserve a query that includes `month` and that the 24-hour rule allows.

    A single month fails least often. A longer span is a different query, which serves when the
    response to the first went to a killed worker or to another account's link.
    """
    history = set(list_history_months(now))
    for span in (
        MonthSpan(month, month),
        MonthSpan(add_months(month, -1), month),
        MonthSpan(month, add_months(month, 2)),
    ):
        if set(span) <= history and claim_query(f"{base_cups} {span.first} {span.last}", now):
            return span
    return None


def record_attempt(link: MeterLink, month: date, now: datetime, *, is_complete: bool) -> None:
    attempt = link.months.filter(month=month).first() or MeterMonth(link=link, month=month)
    attempt.attempted_at = now
    attempt.incomplete_count = 0 if is_complete else attempt.incomplete_count + 1
    attempt.save()
