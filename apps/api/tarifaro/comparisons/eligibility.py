from tarifaro.comparisons.household import Household, Scenario
from tarifaro.tariffs.models import Condition
from tarifaro.tariffs.selectors import TariffOffer


def list_eligible_offers(
    household: Household[Scenario], current_offer: TariffOffer | None
) -> list[TariffOffer]:
    supply, scenario = household.supply, household.scenario
    is_met: dict[str, bool] = {
        Condition.SECOND_HOME: supply.second_home,
        Condition.SEASONAL: supply.seasonal,
        Condition.SOLAR: supply.has_solar or scenario.has_export,
        Condition.ELECTRIC_VEHICLE: supply.has_electric_vehicle,
    }
    power_kw = float(max(supply.power_p1_kw or 0, supply.power_p2_kw or 0))
    annual_kwh = round(scenario.annual_kwh)
    gas_bands = ("", household.gas_year and household.gas_year.gas_toll_band)
    return [
        offer
        for offer in household.prices.get_catalogue(supply.kind)
        if all(map(is_met.get, offer.discount_conditions))
        and is_within(power_kw, offer.min_power_kw, offer.max_power_kw)
        and is_within(annual_kwh, offer.min_annual_kwh, offer.max_annual_kwh)
        and offer.gas_toll_band in gas_bands
        and not excludes_customer(offer, current_offer)
    ]


def is_within(value: float, minimum: float | None, maximum: float | None) -> bool:
    return (minimum is None or minimum <= value) and (maximum is None or value <= maximum)


def excludes_customer(offer: TariffOffer, current_offer: TariffOffer | None) -> bool:
    if current_offer is None or not offer.new_customers_only:
        return False
    return offer.supplier_name == current_offer.supplier_name and offer.id != current_offer.id
