import orjson
from django.db.models import JSONField, Value
from django.db.models.functions import Cast

from tarifaro.comparisons.models import Comparison
from tarifaro.comparisons.ranking import compare_offers
from tarifaro.comparisons.results import ComparisonResult, RankedOffer
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


def run_comparison(supply: Supply, prices: PriceSnapshot) -> ComparisonResult:
    """Compare the catalogue for `supply` and store the result as its latest."""
    result = compare_offers(supply, prices)
    values = {
        "run_at": result.run_at,
        "data_changed_at": supply.data_changed_at,
        "missing_data": result.missing_data or "",
        "window_start": result.window and result.window.start,
        "window_end": result.window and result.window.end,
        "has_estimates": bool(result.window and result.window.estimated_hour_count),
        "current_annual_eur": result.current_annual_eur,
        "best_saving_eur": result.best_saving_eur,
        "best_recent_saving_eur": result.results[0].recent_saving_eur if result.results else None,
        "last_month": result.last_month and result.last_month.month,
        "last_month_eur": result.last_month and result.last_month.total_eur,
        "results": encode_results(result.results),
    }
    Comparison.objects.bulk_create(
        [Comparison(supply_id=supply.id, **values)],
        update_conflicts=True,
        unique_fields=["supply"],
        update_fields=list(values),
    )
    return result


def encode_results(offers: list[RankedOffer]) -> Cast:
    """Encode with orjson, which is several times faster than JSONField's encoder."""
    rows = [
        {
            "tariff_id": offer.tariff_id,
            "annual_eur": offer.annual_eur,
            "saving_eur": offer.saving_eur,
        }
        for offer in offers
    ]
    return Cast(Value(orjson.dumps(rows).decode()), JSONField())
