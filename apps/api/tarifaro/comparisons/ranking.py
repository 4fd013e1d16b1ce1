from datetime import datetime

from django.utils import timezone

from tarifaro.comparisons.current_cost import CurrentCost, calculate_current_cost
from tarifaro.comparisons.eligibility import filter_eligible_offers
from tarifaro.comparisons.household import Household, load_household
from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.reasons import explain_best_offer
from tarifaro.comparisons.results import Badge, ComparisonResult, RankedOffer
from tarifaro.pricing.forecast import Forecast
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.selectors import TariffOffer, get_logo_url, list_catalogue, load_offers


def compare_offers(supply: Supply, now: datetime) -> ComparisonResult:
    today = timezone.localdate(now)
    household = load_household(supply, today)
    if household is None:
        return ComparisonResult(supply.id, now, MissingData.CONSUMPTION)

    current = calculate_current_cost(household)
    results = rank_offers(load_offers(list_catalogue(supply.kind, today)), household, current)
    return ComparisonResult(
        supply_id=supply.id,
        run_at=now,
        missing_data=current.missing_data,
        window=household.window,
        current_annual_eur=current.annual_eur,
        best_saving_eur=results[0].saving_eur if results else None,
        last_month=current.last_month,
        reason=explain_best_offer(results, household.scenario.usage) if results else None,
        rates_expired_on=household.rates_expired_on,
        results=results,
    )


def rank_offers(
    catalogue: list[TariffOffer], household: Household, current: CurrentCost
) -> list[RankedOffer]:
    """Rank the eligible offers by first-year cost. Ties do not depend on catalogue order."""
    offers = filter_eligible_offers(catalogue, household)
    forecast = household.scenario.price_offers(offers)
    return sorted(
        describe_offers(offers, forecast, household, current),
        key=lambda result: (result.annual_eur, result.supplier, result.name, result.tariff_id),
    )


def describe_offers(
    offers: list[TariffOffer], forecast: Forecast, household: Household, current: CurrentCost
) -> list[RankedOffer]:
    return [
        RankedOffer(
            tariff_id=offer.id,
            name=offer.name,
            supplier=offer.supplier_name or "",
            logo_url=get_logo_url(offer.supplier_logo),
            type=offer.type,
            annual_eur=forecast.annual_eur.item(index),
            saving_eur=calculate_saving(current.annual_eur, forecast.annual_eur.item(index)),
            fixed_eur=forecast.fixed_eur.item(index),
            energy_eur=forecast.energy_eur.item(index),
            surplus_eur=forecast.surplus_eur.item(index),
            badges=list_badges(offer, household),
        )
        for index, offer in enumerate(offers)
    ]


def calculate_saving(current_eur: float | None, offer_eur: float) -> float | None:
    return None if current_eur is None else round(current_eur - offer_eur, 2)


def list_badges(offer: TariffOffer, household: Household) -> list[Badge]:
    badges = [Badge(condition) for condition in offer.discount_conditions]
    if offer.id == household.supply.current_tariff_id:
        badges.append(Badge.CURRENT)
    if offer.surplus_price is None and household.scenario.usage.annual_export_kwh > 0:
        badges.append(Badge.SURPLUS_PRICE_UNKNOWN)
    return badges
