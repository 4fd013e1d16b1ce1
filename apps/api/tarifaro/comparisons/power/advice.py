"""The recommendation on the Power tab."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.power.changes import PowerChange, PowerChangePricer
from tarifaro.comparisons.power.demand import PeriodDemand, load_demands
from tarifaro.pricing.calendar import HOURS_PER_DAY
from tarifaro.pricing.power import find_covering_power, recommend_power
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

# With a month or more missing, the peak season may be missing.
MIN_DAY_COUNT_IN_FULL_YEAR = 335


@dataclass(frozen=True)
class PowerPeriodDemand:
    contracted_kw: float
    peak_hourly_kw: float | None
    maximum_demand_kw: float | None


@dataclass(frozen=True)
class PowerProposal:
    power_p1_kw: float
    power_p2_kw: float
    exceeded_hour_count: int
    change: PowerChange


@dataclass(frozen=True)
class MonthPeak:
    month: date
    peak_p1_kw: float
    peak_p2_kw: float


@dataclass(frozen=True)
class PowerAdvice:
    p1: PowerPeriodDemand
    p2: PowerPeriodDemand
    # 0 if the advice rests on maximum demand alone.
    measured_day_count: int
    is_partial: bool
    # None without measured hours or a maximum demand.
    recommended: PowerProposal | None
    # The powers that cover every known peak, if `recommended` does not.
    covering: PowerProposal | None
    # What is needed before a saving can be claimed.
    missing_data: MissingData | None
    verification_fee_eur: float
    monthly_peaks: list[MonthPeak]


def get_power_advice(supply: Supply, prices: PriceSnapshot) -> PowerAdvice:
    p1, p2 = load_demands(supply, prices.today)
    pricer = PowerChangePricer(supply, prices)
    day_count = round((len(p1.hourly_kw) + len(p2.hourly_kw)) / HOURS_PER_DAY)
    has_evidence = day_count or p1.maximum_demand_kw or p2.maximum_demand_kw
    recommended_kw = (choose_recommended_power(p1), choose_recommended_power(p2))
    covering_kw = (choose_covering_power(p1), choose_covering_power(p2))
    power_pairs = [recommended_kw, covering_kw]
    recommended, covering = (
        PowerProposal(
            p1_kw, p2_kw, count_hours_above(p1, p1_kw) + count_hours_above(p2, p2_kw), change
        )
        for (p1_kw, p2_kw), change in zip(
            power_pairs, pricer.price_changes(power_pairs), strict=True
        )
    )
    return PowerAdvice(
        p1=PowerPeriodDemand(p1.contracted_kw, find_peak(p1), p1.maximum_demand_kw),
        p2=PowerPeriodDemand(p2.contracted_kw, find_peak(p2), p2.maximum_demand_kw),
        measured_day_count=day_count,
        is_partial=0 < day_count < MIN_DAY_COUNT_IN_FULL_YEAR,
        recommended=recommended if has_evidence else None,
        covering=covering if covering_kw != recommended_kw else None,
        missing_data=pricer.current.missing_data,
        verification_fee_eur=pricer.verification_fee_eur,
        monthly_peaks=list_monthly_peaks(p1, p2),
    )


def choose_recommended_power(demand: PeriodDemand) -> float:
    if len(demand.hourly_kw) == 0:
        return choose_covering_power(demand)
    return recommend_power(demand.hourly_kw, demand.contracted_kw)


def choose_covering_power(demand: PeriodDemand) -> float:
    peak_kw = find_peak(demand)
    if peak_kw is None and demand.maximum_demand_kw is None:
        return demand.contracted_kw
    # A meter tolerates short excesses, so its maximum demand alone never prompts an increase.
    registered_kw = min(demand.maximum_demand_kw or 0, demand.contracted_kw)
    return find_covering_power(max(peak_kw or 0, registered_kw), demand.contracted_kw)


def count_hours_above(demand: PeriodDemand, power_kw: float) -> int:
    return int((demand.hourly_kw > power_kw).sum())


def find_peak(demand: PeriodDemand) -> float | None:
    return float(demand.hourly_kw.max()) if len(demand.hourly_kw) else None


def list_monthly_peaks(p1: PeriodDemand, p2: PeriodDemand) -> list[MonthPeak]:
    return [
        MonthPeak(
            month=month.item(),
            peak_p1_kw=float(p1.hourly_kw[p1.months == month].max(initial=0)),
            peak_p2_kw=float(p2.hourly_kw[p2.months == month].max(initial=0)),
        )
        for month in np.union1d(p1.months, p2.months)
    ]
