"""The rules between a bill's fields. Serializers check each field alone."""

from datetime import date

from tarifaro.bills.extraction.plausibility import YEARS
from tarifaro.bills.extraction.results import ROUNDING_TOLERANCE_KWH
from tarifaro.bills.models import Bill
from tarifaro.bills.selectors import list_regular_bills
from tarifaro.consumption.ranges import DAY
from tarifaro.core.errors import ApplicationError

MAX_PERIOD_DAY_COUNT = 400


def check_period(start: date, end: date, today: date) -> None:
    if start.year not in YEARS or end > today:
        message = f"period_start and period_end must be from {YEARS.start} through {today}."
        raise ApplicationError("bill_period_out_of_range", message)
    if not 0 <= (end - start).days <= MAX_PERIOD_DAY_COUNT:
        message = f"period_end must be 0 to {MAX_PERIOD_DAY_COUNT} days after period_start."
        raise ApplicationError("bill_period_invalid", message, max_day_count=MAX_PERIOD_DAY_COUNT)


def check_energy(bill: Bill) -> None:
    period_values = (bill.energy_p1_kwh, bill.energy_p2_kwh, bill.energy_p3_kwh)
    period_kwh = [kwh for kwh in period_values if kwh is not None]
    if not bill.is_adjustment and min([bill.energy_kwh, *period_kwh]) < 0:
        raise ApplicationError("bill_energy_implausible", "Only an adjustment has negative kWh.")
    is_complete = len(period_kwh) == len(period_values)
    adds_up = abs(sum(period_kwh) - bill.energy_kwh) <= ROUNDING_TOLERANCE_KWH
    if period_kwh and not (is_complete and adds_up):
        message = "energy_p1_kwh to energy_p3_kwh must all be null, or add up to energy_kwh."
        raise ApplicationError("bill_energy_split_invalid", message)


def infer_includes_start_day(bill: Bill) -> bool:
    """For a bill that prints no day count. By regulation, the start date is not billed."""
    start, end = bill.period_start, bill.period_end
    other_bills = list_regular_bills(bill.supply).exclude(id=bill.id)
    other_ends = set(other_bills.values_list("period_end", flat=True))
    if start in other_ends:
        return False
    spans_calendar_months = start.day == (end + DAY).day == 1
    return spans_calendar_months or start - DAY in other_ends
