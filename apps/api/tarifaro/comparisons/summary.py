"""The figures on the Home screen, read from stored comparisons."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from tarifaro.accounts.models import User
from tarifaro.comparisons.models import Comparison, MissingData
from tarifaro.comparisons.services import run_comparison
from tarifaro.tariffs.models import EnergyKind
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.selectors import get_prices_changed_at


@dataclass(frozen=True)
class SupplySummary:
    """`tariff_name` is empty for typed prices and None for an unknown tariff."""

    supply_id: UUID
    alias: str
    kind: EnergyKind
    postcode: str
    tariff_name: str | None
    missing_data: MissingData | None
    has_estimates: bool
    last_month: date | None
    last_month_eur: float | None
    current_annual_eur: float | None
    best_saving_eur: float | None
    best_recent_saving_eur: float | None


@dataclass(frozen=True)
class HomeSummary:
    supplies: list[SupplySummary]


def build_home_summary(user: User, now: datetime) -> HomeSummary:
    refresh_stale_comparisons(user, now)
    comparisons = (
        Comparison.objects.filter(supply__user=user)
        .select_related("supply__current_tariff")
        .defer("results")
        .order_by("supply__created_at")
    )
    return HomeSummary([summarize_comparison(comparison) for comparison in comparisons])


def refresh_stale_comparisons(user: User, now: datetime) -> None:
    fresh_comparisons = Comparison.objects.filter(
        supply__user=user,
        data_changed_at=F("supply__data_changed_at"),
        # Offers and rates start and end at midnight.
        run_at__date=timezone.localdate(now),
        run_at__gte=get_prices_changed_at() or now,
    )
    prices = PriceSnapshot(now)
    for supply in user.supplies.exclude(id__in=fresh_comparisons.values("supply_id")):
        run_comparison(supply, prices)


def summarize_comparison(comparison: Comparison) -> SupplySummary:
    supply = comparison.supply
    return SupplySummary(
        supply_id=supply.id,
        alias=supply.alias,
        kind=EnergyKind(supply.kind),
        postcode=supply.postcode,
        tariff_name=supply.current_tariff.name if supply.current_tariff else None,
        missing_data=MissingData(comparison.missing_data) if comparison.missing_data else None,
        has_estimates=comparison.has_estimates,
        last_month=comparison.last_month,
        last_month_eur=comparison.last_month_eur,
        current_annual_eur=comparison.current_annual_eur,
        best_saving_eur=comparison.best_saving_eur,
        best_recent_saving_eur=comparison.best_recent_saving_eur,
    )
