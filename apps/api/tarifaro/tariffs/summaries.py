from dataclasses import dataclass, fields
from datetime import date
from uuid import UUID

from tarifaro.pricing.gas import GasBand
from tarifaro.pricing.offers import TariffType
from tarifaro.tariffs.models import Condition, EnergyKind, Tariff
from tarifaro.tariffs.selectors import get_logo_url, list_catalogue


@dataclass(frozen=True)
class TariffSummary:
    """What identifies a tariff in the API. Typed prices have no `supplier`."""

    id: UUID
    name: str
    supplier: str | None
    logo_url: str | None
    kind: EnergyKind
    type: TariffType
    gas_toll_band: GasBand | None
    energy_price_p1: float
    energy_price_p2: float
    energy_price_p3: float
    power_price_p1: float
    power_price_p2: float
    energy_discount_percent: float
    surplus_price: float | None
    virtual_battery_percent: float
    fixed_monthly_eur: float
    fixed_daily_eur: float
    discount_conditions: list[Condition]
    valid_from: date
    valid_to: date | None
    checked_on: date


COLUMN_NAMES = [
    field.name for field in fields(TariffSummary) if field.name not in ("supplier", "logo_url")
]


def summarize_tariff(tariff: Tariff) -> TariffSummary:
    supplier = tariff.supplier
    values = {name: getattr(tariff, name) for name in COLUMN_NAMES}
    values["gas_toll_band"] = tariff.gas_toll_band or None
    return TariffSummary(
        **values,
        supplier=supplier.name if supplier else None,
        logo_url=get_logo_url(supplier.logo.name) if supplier else None,
    )


def summarize_catalogue(kind: str, today: date) -> list[TariffSummary]:
    tariffs = list_catalogue(kind, today).only("supplier", *COLUMN_NAMES)
    return [summarize_tariff(tariff) for tariff in tariffs]
