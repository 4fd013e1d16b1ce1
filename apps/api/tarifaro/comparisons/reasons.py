from statistics import median

from tarifaro.comparisons.household import Scenario
from tarifaro.comparisons.results import RankedOffer, Reason, ReasonCode
from tarifaro.pricing.calendar import Period
from tarifaro.pricing.gas import GasScenario
from tarifaro.pricing.offers import HOURLY_TYPES, TariffType


def explain_best_offer(results: list[RankedOffer], scenario: Scenario) -> Reason:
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

    gain_percent = calculate_percent(energy_gain, best.energy_eur + energy_gain)
    if isinstance(scenario, GasScenario):
        return Reason(ReasonCode.LOW_GAS_PRICE, calculate_percent(best.energy_eur, gross_eur))
    if best.type in HOURLY_TYPES:
        return Reason(ReasonCode.MARKET_PRICE, gain_percent)
    if best.type == TariffType.ADVANCED:
        return Reason(ReasonCode.SPECIAL_HOURS, gain_percent)

    off_peak_kwh = scenario.usage.sum_import_by_month(Period.P3).sum()
    off_peak_percent = calculate_percent(off_peak_kwh, scenario.usage.import_kwh.sum())
    if best.type == TariffType.TIME_OF_USE:
        return Reason(ReasonCode.OFF_PEAK_USE, off_peak_percent)
    return Reason(ReasonCode.DAYTIME_USE, 100 - off_peak_percent)


def calculate_percent(part: float, total: float) -> int:
    return round(100 * part / total) if total else 0
