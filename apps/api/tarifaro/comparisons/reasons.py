from statistics import median

from tarifaro.comparisons.results import RankedOffer, Reason, ReasonCode
from tarifaro.pricing.calendar import Period
from tarifaro.pricing.usage import Usage
from tarifaro.tariffs.models import TariffType


def explain_best_offer(results: list[RankedOffer], usage: Usage) -> Reason:
    """Name the part of the bill in which the best offer most undercuts the median offer."""
    best = results[0]
    fixed_gain = median(result.fixed_eur for result in results) - best.fixed_eur
    energy_gain = median(result.energy_eur for result in results) - best.energy_eur
    surplus_gain = best.surplus_eur - median(result.surplus_eur for result in results)

    gross_eur = best.fixed_eur + best.energy_eur
    if surplus_gain > max(fixed_gain, energy_gain):
        return Reason(ReasonCode.SURPLUS, calculate_percent(best.surplus_eur, gross_eur))
    if fixed_gain > energy_gain:
        return Reason(ReasonCode.LOW_FIXED_COST, calculate_percent(best.fixed_eur, gross_eur))

    off_peak_kwh = usage.sum_import_by_month(Period.P3).sum()
    off_peak_percent = calculate_percent(off_peak_kwh, usage.import_kwh.sum())
    if best.type == TariffType.TIME_OF_USE:
        return Reason(ReasonCode.OFF_PEAK_USE, off_peak_percent)
    return Reason(ReasonCode.DAYTIME_USE, 100 - off_peak_percent)


def calculate_percent(part: float, total: float) -> int:
    return round(100 * part / total) if total else 0
