from dataclasses import dataclass
from datetime import timedelta

from tarifaro.bills.selectors import list_regular_bills
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.usage import MAX_MISSING_DAYS_IN_FULL_YEAR
from tarifaro.supplies.models import Supply


@dataclass(frozen=True)
class BilledGasYear:
    energy_kwh: int
    is_complete: bool


def sum_billed_gas_year(supply: Supply) -> BilledGasYear:
    """Add up the 365 days that end at the newest bill. Gas is seasonal, so nothing is scaled."""
    bills = list(list_regular_bills(supply).reverse())
    kwh_by_day = {}
    for bill in bills:
        days_before_newest = (bills[-1].period_end - bill.period_end).days
        daily_kwh = float(bill.energy_kwh) / bill.day_count
        for offset in range(min(bill.day_count, DAYS_PER_YEAR - days_before_newest)):
            kwh_by_day[bill.period_end - timedelta(days=offset)] = daily_kwh
    return BilledGasYear(
        energy_kwh=round(sum(kwh_by_day.values())),
        is_complete=len(kwh_by_day) >= DAYS_PER_YEAR - MAX_MISSING_DAYS_IN_FULL_YEAR,
    )
