from tarifaro.comparisons.household import Household
from tarifaro.tariffs.models import Condition
from tarifaro.tariffs.selectors import TariffOffer


def filter_eligible_offers(offers: list[TariffOffer], household: Household) -> list[TariffOffer]:
    supply, scenario = household.supply, household.scenario
    is_met: dict[str, bool] = {
        Condition.SECOND_HOME: supply.second_home,
        Condition.SEASONAL: supply.seasonal,
        Condition.SOLAR: supply.has_solar or scenario.usage.annual_export_kwh > 0,
        Condition.ELECTRIC_VEHICLE: supply.has_electric_vehicle,
    }
    power_kw = max(scenario.power_p1_kw, scenario.power_p2_kw)
    return [
        offer
        for offer in offers
        if all(is_met.get(condition) for condition in offer.discount_conditions)
        and is_within(power_kw, offer.min_power_kw, offer.max_power_kw)
        and is_within(household.window.annual_kwh, offer.min_annual_kwh, offer.max_annual_kwh)
    ]


def is_within(value: float, minimum: float | None, maximum: float | None) -> bool:
    return (minimum is None or minimum <= value) and (maximum is None or value <= maximum)
