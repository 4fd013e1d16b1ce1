from datetime import datetime
from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from tarifaro.bills import rules
from tarifaro.bills.estimates import rebuild_estimates
from tarifaro.bills.models import Bill
from tarifaro.bills.selectors import list_duplicates, list_regular_bills
from tarifaro.consumption.ranges import DAY
from tarifaro.core.errors import ConflictError
from tarifaro.supplies.services import mark_data_changed
from tarifaro.tariffs.models import EnergyKind


@transaction.atomic
def update_bill(bill: Bill, changes: dict[str, Any], now: datetime) -> Bill:
    mark_data_changed(bill.supply, now)
    bill = get_object_or_404(bill.supply.bills.all(), id=bill.id)
    is_start_unchanged = changes.get("period_start", bill.period_start) == bill.period_start
    for field_name, value in changes.items():
        setattr(bill, field_name, value)
    rules.check_period(bill.period_start, bill.period_end, timezone.localdate(now))
    save_bill(bill, bill.includes_start_day if is_start_unchanged else None, now)
    return bill


def save_bill(bill: Bill, includes_start_day: bool | None, now: datetime) -> None:
    duplicates = list_duplicates(bill.supply, bill.period_start, bill.period_end)
    if not bill.is_adjustment and duplicates.exclude(id=bill.id).exists():
        raise ConflictError("bill_duplicate", "The supply already has a bill for this period.")
    if bill.supply.kind == EnergyKind.GAS:
        bill.energy_p1_kwh = bill.energy_p2_kwh = bill.energy_p3_kwh = None
    rules.check_energy(bill)
    if includes_start_day is None:
        includes_start_day = rules.infer_includes_start_day(bill)
    bill.includes_start_day = includes_start_day or bill.period_start == bill.period_end
    bill.save()
    if not bill.is_adjustment:
        # The next bill may have been saved first, when nothing showed that it bills its start day.
        next_bills = list_regular_bills(bill.supply).filter(period_start=bill.period_end + DAY)
        next_bills.update(includes_start_day=True)
    rebuild_estimates(bill.supply, now)


@transaction.atomic
def delete_bill(bill: Bill, now: datetime) -> None:
    mark_data_changed(bill.supply, now)
    bill.delete()
    rebuild_estimates(bill.supply, now)
