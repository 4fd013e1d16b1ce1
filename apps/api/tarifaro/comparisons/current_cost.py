"""Prices the supply's current tariff, against which savings are measured."""

from dataclasses import dataclass

import numpy as np

from tarifaro.comparisons.household import Household, Scenario
from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.results import MonthCost
from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.gas import GasScenario
from tarifaro.tariffs.selectors import TariffOffer, load_offer


@dataclass(frozen=True)
class CurrentCost:
    """Either `missing_data`, or the amounts."""

    offer: TariffOffer | None
    missing_data: MissingData | None = None
    annual_eur: float | None = None
    # At the mean market level of the last 90 days.
    recent_annual_eur: float | None = None
    monthly_eur: FloatArray | None = None
    last_month: MonthCost | None = None


def calculate_current_cost(household: Household[Scenario]) -> CurrentCost:
    scenario = household.scenario
    offer = load_offer(household.current_tariff_id)
    if lacks_export_readings(household):
        return CurrentCost(offer, MissingData.EXPORT_READINGS)
    if offer is None:
        return CurrentCost(offer, MissingData.CURRENT_TARIFF)
    if scenario.has_export and not offer.has_surplus_price:
        return CurrentCost(offer, MissingData.CURRENT_SURPLUS_PRICE)
    if not scenario.can_price(offer):
        return CurrentCost(offer, MissingData.MARKET_PRICES)

    forecast = recent_forecast = scenario.price_offers([offer])
    if scenario.follows_market(offer):
        recent_forecast = scenario.shift_to_recent_level().price_offers([offer])
    monthly_eur = forecast.bill.total_eur[0]
    return CurrentCost(
        offer=offer,
        annual_eur=forecast.annual_eur.item(),
        recent_annual_eur=recent_forecast.annual_eur.item(),
        monthly_eur=monthly_eur,
        last_month=find_last_complete_month(scenario, monthly_eur),
    )


def lacks_export_readings(household: Household[Scenario]) -> bool:
    if household.window is None:
        return False
    if household.scenario.has_export:
        return household.window.estimated_hour_count > 0
    return household.supply.has_solar


def find_last_complete_month(scenario: Scenario, monthly_eur: FloatArray) -> MonthCost | None:
    if isinstance(scenario, GasScenario):
        return None
    usage = scenario.usage
    complete_indexes = np.flatnonzero(usage.billed_days > usage.calendar_days - 1)
    if len(complete_indexes) == 0:
        return None
    index = complete_indexes[-1]
    return MonthCost(usage.months[index].item(), float(monthly_eur[index]))
