"""Prices the supply's current tariff, against which savings are measured."""

from dataclasses import dataclass

import numpy as np

from tarifaro.comparisons.household import Household
from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.results import MonthCost
from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.usage import Usage
from tarifaro.tariffs.models import Tariff
from tarifaro.tariffs.selectors import load_offers


@dataclass(frozen=True)
class CurrentCost:
    """Either `missing_data`, or the amounts."""

    missing_data: MissingData | None = None
    annual_eur: float | None = None
    monthly_eur: FloatArray | None = None
    last_month: MonthCost | None = None


def calculate_current_cost(household: Household) -> CurrentCost:
    supply, scenario = household.supply, household.scenario
    has_export = scenario.usage.annual_export_kwh > 0
    if supply.has_solar and not has_export:
        return CurrentCost(MissingData.EXPORT_READINGS)
    if supply.current_tariff_id is None:
        return CurrentCost(MissingData.CURRENT_TARIFF)
    [offer] = load_offers(Tariff.objects.filter(id=supply.current_tariff_id))
    if has_export and offer.surplus_price is None:
        return CurrentCost(MissingData.CURRENT_SURPLUS_PRICE)

    forecast = scenario.price_offers([offer])
    monthly_eur = forecast.bill.total_eur[0]
    return CurrentCost(
        annual_eur=float(forecast.annual_eur[0]),
        monthly_eur=monthly_eur,
        last_month=find_last_complete_month(scenario.usage, monthly_eur),
    )


def find_last_complete_month(usage: Usage, monthly_eur: FloatArray) -> MonthCost | None:
    calendar_days = ((usage.months + 1).astype("datetime64[D]") - usage.months).astype(int)
    complete_indexes = np.flatnonzero(usage.billed_days > calendar_days - 1)
    if len(complete_indexes) == 0:
        return None
    index = complete_indexes[-1]
    return MonthCost(usage.months[index].item(), float(monthly_eur[index]))
