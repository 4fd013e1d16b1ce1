from dataclasses import dataclass, field, fields
from datetime import date, datetime
from uuid import UUID

import orjson
from django.db.models import Aggregate, Max, Q, QuerySet, TextField
from django.db.models.functions import Lower

from tarifaro.pricing.offers import Offer
from tarifaro.tariffs.models import MarketPrice, Promotion, RegulatedRate, Tariff


@dataclass(slots=True)
class TariffOffer(Offer):
    """A Tariff row as pricing reads it, with what identifies it and restricts it."""

    name: str = ""
    supplier_name: str | None = None
    supplier_logo: str | None = None
    discount_conditions: list[str] = field(default_factory=list)
    min_power_kw: float | None = None
    max_power_kw: float | None = None
    min_annual_kwh: int | None = None
    max_annual_kwh: int | None = None
    gas_toll_band: str = ""
    minimum_term_months: int | None = None
    new_customers_only: bool = False
    id: UUID = field(kw_only=True)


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


def list_promotions(today: date) -> QuerySet[Promotion]:
    return Promotion.objects.filter(valid_to__gte=today).order_by("valid_to", "id")


class JsonRows(Aggregate):
    """Aggregates rows into the text of a JSON array of arrays."""

    template = "coalesce(json_agg(json_build_array(%(expressions)s)), '[]')::text"
    output_field = TextField()


def load_offers(tariffs: QuerySet[Tariff]) -> list[TariffOffer]:
    """Read rows as floats, unordered. Model instances would cost more than pricing them."""
    columns = (column.name.replace("supplier_", "supplier__") for column in fields(TariffOffer))
    rows = orjson.loads(tariffs.aggregate(rows=JsonRows(*columns))["rows"])
    return [TariffOffer(*values, id=UUID(tariff_id)) for *values, tariff_id in rows]


def load_offer(tariff_id: UUID | None) -> TariffOffer | None:
    offers = load_offers(Tariff.objects.filter(id=tariff_id)) if tariff_id else []
    return offers[0] if offers else None


def find_band_tariff_id(tariff: Tariff | None, gas_toll_band: str) -> UUID | None:
    """Return the row of `tariff` for `gas_toll_band`, which follows the consumption."""
    if tariff is None:
        return None
    if tariff.gas_toll_band in ("", gas_toll_band):
        return tariff.id
    rows = Tariff.objects.filter(
        supplier=tariff.supplier,
        name=tariff.name,
        gas_toll_band=gas_toll_band,
        valid_from__lte=tariff.valid_from,
    )
    return rows.order_by("valid_from").values_list("id", flat=True).last()


def get_logo_url(logo_name: str | None) -> str | None:
    """Return the path that LogoView serves, relative to the API's address."""
    return f"/{logo_name}" if logo_name else None


def get_prices_changed_at() -> datetime | None:
    """Return the time of the last change to the catalogue, a rate or a market price."""
    querysets = (
        Tariff.objects.filter(owner=None),
        RegulatedRate.objects.all(),
        MarketPrice.objects.all(),
    )
    change_times = (rows.aggregate(latest=Max("updated_at"))["latest"] for rows in querysets)
    return max(filter(None, change_times), default=None)
