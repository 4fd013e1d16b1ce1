from datetime import date, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from tarifaro.accounts.models import User
from tarifaro.bills.models import Bill, BillDraft
from tarifaro.supplies.models import Supply

# A bill's QR code and its text can count the first day differently.
DUPLICATE_TOLERANCE = timedelta(days=1)


def get_bill(user: User, bill_id: UUID) -> Bill:
    return get_object_or_404(Bill.objects.select_related("supply"), id=bill_id, supply__user=user)


def get_draft(user: User, draft_id: UUID) -> BillDraft:
    return get_object_or_404(user.bill_drafts.all(), id=draft_id)


def list_regular_bills(supply: Supply) -> QuerySet[Bill]:
    """Return the bills that state the consumption of their period, newest first."""
    return supply.bills.filter(is_adjustment=False)


def list_duplicates(supply: Supply, period_start: date, period_end: date) -> QuerySet[Bill]:
    starts = (period_start - DUPLICATE_TOLERANCE, period_start + DUPLICATE_TOLERANCE)
    return list_regular_bills(supply).filter(period_start__range=starts, period_end=period_end)


def find_running_penalty_end(supply: Supply, today: date) -> date | None:
    """Read the newest bill that says anything about the contract's term."""
    bills = supply.bills.exclude(contract_end=None, penalty_end=None)
    penalty_end = bills.values_list("penalty_end", flat=True).first()
    return penalty_end if penalty_end and penalty_end >= today else None
