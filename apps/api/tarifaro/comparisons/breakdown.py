from dataclasses import dataclass
from datetime import date

from tarifaro.comparisons.current_cost import CurrentCost, calculate_current_cost
from tarifaro.comparisons.household import Scenario, load_household
from tarifaro.comparisons.ranking import rank_offers
from tarifaro.comparisons.results import RankedOffer
from tarifaro.comparisons.terms import OfferTerms, describe_terms
from tarifaro.core.errors import ConflictError
from tarifaro.pricing.forecast import Forecast, LineTotal
from tarifaro.pricing.gas import GasScenario
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import Tariff
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.selectors import list_promotions, load_offers


@dataclass(frozen=True)
class MonthComparison:
    month: date
    offer_eur: float
    current_eur: float | None


@dataclass(frozen=True)
class OfferPromotion:
    text_es: str
    text_en: str
    referral_code: str
    valid_to: date


@dataclass(frozen=True)
class OfferBreakdown:
    """`lines` and `months` each add up to `window_eur`, the cost of `covered_days`."""

    offer: RankedOffer
    covered_days: float
    window_eur: float
    lines: list[LineTotal]
    months: list[MonthComparison]
    terms: OfferTerms
    promotions: list[OfferPromotion]
    checked_on: date
    rates_expired_on: date | None
    url: str


def get_offer_breakdown(supply: Supply, tariff: Tariff, prices: PriceSnapshot) -> OfferBreakdown:
    household = load_household(supply, prices)
    if household is None:
        raise ConflictError("consumption_missing", "The supply has too little consumption data.")
    scenario = household.scenario
    [offer] = load_offers(Tariff.objects.filter(id=tariff.id))
    if not scenario.can_price(offer):
        raise ConflictError("market_prices_missing", "Over 10% of the market prices are missing.")

    forecast = scenario.price_offers([offer])
    current = calculate_current_cost(household)
    return OfferBreakdown(
        offer=rank_offers([offer], household, current)[0],
        covered_days=household.window.covered_days if household.window else DAYS_PER_YEAR,
        window_eur=round(float(forecast.bill.total_eur.sum()), 2),
        lines=forecast.list_line_totals(0),
        months=compare_months(scenario, forecast, current),
        terms=describe_terms(offer, scenario),
        promotions=[
            OfferPromotion(row.text, row.text_en or row.text, row.referral_code, row.valid_to)
            for row in list_promotions(prices.today).filter(supplier=tariff.supplier)
        ],
        checked_on=tariff.checked_on,
        rates_expired_on=household.rates_expired_on,
        url=tariff.url,
    )


def compare_months(
    scenario: Scenario, forecast: Forecast, current: CurrentCost
) -> list[MonthComparison]:
    if isinstance(scenario, GasScenario):
        return []
    return [
        MonthComparison(
            month=month,
            offer_eur=forecast.bill.total_eur.item(0, index),
            current_eur=None if current.monthly_eur is None else current.monthly_eur.item(index),
        )
        for index, month in enumerate(scenario.usage.months.tolist())
    ]
