from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID

from django.db import models
from django.db.models import F, Max, Q, QuerySet
from django.db.models.functions import Cast, Lower

from tarifaro.pricing.offers import Offer
from tarifaro.tariffs.models import RegulatedRate, Tariff, TariffType


@dataclass(frozen=True, kw_only=True)
class TariffOffer(Offer):
    """A Tariff row as pricing reads it, with what identifies it and restricts it."""

    id: UUID
    name: str
    type: TariffType
    supplier_name: str | None
    supplier_logo: str | None
    discount_conditions: list[str]
    min_power_kw: float | None
    max_power_kw: float | None
    min_annual_kwh: int | None
    max_annual_kwh: int | None


def list_catalogue(kind: str, today: date) -> QuerySet[Tariff]:
    return (
        Tariff.objects.filter(owner=None, kind=kind, valid_from__lte=today)
        .exclude(valid_to__lt=today)
        .select_related("supplier")
        .order_by(Lower("supplier__name"), "name", "id")
    )


def list_visible_tariffs(user_id: UUID) -> QuerySet[Tariff]:
    """Include expired offers, which a supply may still have."""
    return Tariff.objects.filter(Q(owner=None) | Q(owner_id=user_id)).select_related("supplier")


def load_offers(tariffs: QuerySet[Tariff]) -> list[TariffOffer]:
    """Read rows as floats; model instances with Decimal fields cost more than pricing them."""
    names = [field.name for field in fields(TariffOffer)]
    rows = tariffs.values_list(*map(select_column, names))
    return [TariffOffer(**dict(zip(names, row, strict=True))) for row in rows]


def select_column(name: str) -> F | Cast:
    if name.startswith("supplier_"):
        return F(name.replace("supplier_", "supplier__"))
    if isinstance(Tariff._meta.get_field(name), models.DecimalField):
        return Cast(name, models.FloatField())
    return F(name)


def get_logo_url(logo_name: str | None) -> str | None:
    """Return the path that LogoView serves, relative to the API's address."""
    return f"/{logo_name}" if logo_name else None


def get_prices_changed_at() -> datetime | None:
    """Return the time of the last change to the catalogue or to a regulated rate."""
    querysets = (Tariff.objects.filter(owner=None), RegulatedRate.objects.all())
    change_times = (rows.aggregate(latest=Max("updated_at"))["latest"] for rows in querysets)
    return max(filter(None, change_times), default=None)
