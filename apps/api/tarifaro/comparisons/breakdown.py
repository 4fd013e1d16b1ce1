from dataclasses import dataclass
from datetime import date

from tarifaro.comparisons.current_cost import calculate_current_cost
from tarifaro.comparisons.household import load_household
from tarifaro.comparisons.ranking import describe_offers
from tarifaro.comparisons.results import RankedOffer, Window
from tarifaro.core.errors import ConflictError
from tarifaro.pricing.forecast import LineTotal
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import Tariff
from tarifaro.tariffs.selectors import load_offers


@dataclass(frozen=True)
class MonthComparison:
    month: date
    offer_eur: float
    current_eur: float | None


@dataclass(frozen=True)
class OfferBreakdown:
    """`lines` and `months` each add up to `window_eur`, which scales to the annual cost."""

    offer: RankedOffer
    window: Window
    window_eur: float
    lines: list[LineTotal]
    months: list[MonthComparison]
    checked_on: date
    url: str


def get_offer_breakdown(supply: Supply, tariff: Tariff, today: date) -> OfferBreakdown:
    household = load_household(supply, today)
    if household is None:
        raise ConflictError("consumption_missing", "The supply has too little consumption data.")

    offers = load_offers(Tariff.objects.filter(id=tariff.id))
    forecast = household.scenario.price_offers(offers)
    current = calculate_current_cost(household)
    months = [
        MonthComparison(
            month=month,
            offer_eur=forecast.bill.total_eur.item(0, index),
            current_eur=None if current.monthly_eur is None else current.monthly_eur.item(index),
        )
        for index, month in enumerate(household.scenario.usage.months.tolist())
    ]
    return OfferBreakdown(
        offer=describe_offers(offers, forecast, household, current)[0],
        window=household.window,
        window_eur=round(float(forecast.bill.total_eur.sum()), 2),
        lines=forecast.list_line_totals(0),
        months=months,
        checked_on=tariff.checked_on,
        url=tariff.url,
    )
