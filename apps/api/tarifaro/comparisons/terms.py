"""The conditions of an offer that its first-year cost does not show."""

from dataclasses import dataclass

from tarifaro.comparisons.household import Scenario
from tarifaro.pricing.gas import GasScenario
from tarifaro.pricing.offers import SpecialRule
from tarifaro.pricing.special_hours import Schedule, SpecialHours
from tarifaro.tariffs.selectors import TariffOffer


@dataclass(frozen=True)
class IntroPrice:
    """A value is None if the catalogue does not have it."""

    month_count: int | None
    second_year_eur: float | None


@dataclass(frozen=True)
class SpecialPrice:
    """For a rule that lets the customer choose, `schedule` is this home's best choice."""

    rule: SpecialRule
    energy_price: float
    hour_count: int
    schedule: Schedule


@dataclass(frozen=True)
class OfferTerms:
    intro_price: IntroPrice | None
    special_price: SpecialPrice | None
    minimum_term_months: int | None
    new_customers_only: bool
    surcharge_price: float
    virtual_battery_percent: float


def describe_terms(offer: TariffOffer, scenario: Scenario) -> OfferTerms:
    return OfferTerms(
        intro_price=describe_intro_price(offer, scenario),
        special_price=describe_special_price(offer, scenario),
        minimum_term_months=offer.minimum_term_months,
        new_customers_only=offer.new_customers_only,
        surcharge_price=offer.surcharge_price,
        virtual_battery_percent=offer.virtual_battery_percent if scenario.has_export else 0,
    )


def describe_intro_price(offer: TariffOffer, scenario: Scenario) -> IntroPrice | None:
    if not offer.has_intro_price:
        return None
    month_count = offer.intro_month_count
    if offer.later_energy_price_p1 is None:
        return IntroPrice(month_count, None)
    return IntroPrice(
        month_count, scenario.price_offers([offer.advance_one_year()]).annual_eur.item()
    )


def describe_special_price(offer: TariffOffer, scenario: Scenario) -> SpecialPrice | None:
    if isinstance(scenario, GasScenario) or not offer.special_rule:
        return None
    return SpecialPrice(
        rule=SpecialRule(offer.special_rule),
        energy_price=offer.special_energy_price,
        hour_count=offer.special_hour_count,
        schedule=SpecialHours(scenario.usage).choose_schedule(offer),
    )
