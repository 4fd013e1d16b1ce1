from tarifaro.comparisons.household import Household, Scenario
from tarifaro.comparisons.results import Badge
from tarifaro.pricing.offers import TariffType
from tarifaro.tariffs.selectors import TariffOffer


def list_badges(offer: TariffOffer, household: Household[Scenario]) -> list[Badge]:
    supply, has_export = household.supply, household.scenario.has_export
    badges = [Badge(condition) for condition in offer.discount_conditions]
    if offer.id == household.current_tariff_id:
        badges.append(Badge.CURRENT)
    if supply.social_discount and offer.type != TariffType.REGULATED:
        badges.append(Badge.LOSES_SOCIAL_DISCOUNT)
    if has_export and not offer.has_surplus_price:
        badges.append(Badge.SURPLUS_PRICE_UNKNOWN)
    if has_export and offer.virtual_battery_percent:
        badges.append(Badge.VIRTUAL_BATTERY)
    if offer.has_intro_price:
        badges.append(Badge.INTRO_PRICE)
    if offer.minimum_term_months:
        badges.append(Badge.MINIMUM_TERM)
    if offer.new_customers_only:
        badges.append(Badge.NEW_CUSTOMERS_ONLY)
    if offer.supplier_name in household.prices.promoted_supplier_names:
        badges.append(Badge.PROMOTION)
    return badges
