"""Loads what is known of a home's demand. An estimated hour has no peaks, so it never counts."""

from dataclasses import dataclass
from datetime import date

from django.db.models import Max

from tarifaro.bills.models import Bill
from tarifaro.comparisons.household import MIN_HOUR_COUNT
from tarifaro.consumption.grid import HourGrid, load_hour_grid
from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import YEAR, DateRange
from tarifaro.consumption.selectors import get_reading_days
from tarifaro.meters.models import MaximumDemand
from tarifaro.pricing.arrays import DateArray, FloatArray
from tarifaro.pricing.calendar import Period
from tarifaro.supplies.models import Supply


@dataclass(frozen=True)
class PeriodDemand:
    """The demand in one power period. `hourly_kw` is empty under 30 days of measured hours."""

    contracted_kw: float
    hourly_kw: FloatArray
    # The month of each value of `hourly_kw`.
    months: DateArray
    # The meter's own register, from a bill or from Datadis.
    maximum_demand_kw: float | None


def load_demands(supply: Supply, today: date) -> tuple[PeriodDemand, PeriodDemand]:
    """Return the demand in power periods P1 (peak and standard hours) and P2 (off-peak)."""
    assert supply.power_p1_kw is not None
    assert supply.power_p2_kw is not None
    grid = load_latest_year(supply, today)
    is_usable = grid.is_measured & (grid.is_measured.sum() >= MIN_HOUR_COUNT)
    in_p1 = is_usable & (grid.calendar.period != Period.P3)
    in_p2 = is_usable & ~in_p1
    months = grid.calendar.date.astype("datetime64[M]")
    demand_p1_kw, demand_p2_kw = get_maximum_demands(supply, today - YEAR)
    return (
        PeriodDemand(
            float(supply.power_p1_kw), grid.import_kwh[in_p1], months[in_p1], demand_p1_kw
        ),
        PeriodDemand(
            float(supply.power_p2_kw), grid.import_kwh[in_p2], months[in_p2], demand_p2_kw
        ),
    )


def load_latest_year(supply: Supply, today: date) -> HourGrid:
    reading_days = get_reading_days(supply, [Source.METER])
    end = reading_days.end if reading_days else today
    return load_hour_grid(supply, DateRange(end - YEAR, end), [Source.METER])


def get_maximum_demands(supply: Supply, since: date) -> tuple[float | None, float | None]:
    """A bill's maximum covers a year, so only the newest counts. A printed 0 means unknown."""
    metered = MaximumDemand.objects.filter(
        supply=supply, month__gte=since.replace(day=1)
    ).aggregate(p1=Max("demand_p1_kw", default=0), p2=Max("demand_p2_kw", default=0))
    billed_p1_kw, billed_p2_kw = (
        Bill.objects.filter(supply=supply, period_end__gte=since, max_demand_p1_kw__gt=0)
        .values_list("max_demand_p1_kw", "max_demand_p2_kw")
        .first()
    ) or (None, None)
    return (
        max(metered["p1"], billed_p1_kw or 0) or None,
        max(metered["p2"], billed_p2_kw or 0) or None,
    )
