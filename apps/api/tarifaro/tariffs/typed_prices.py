"""The prices that a user copies from a bill, stored as a Tariff private to that user."""

from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal

from tarifaro.accounts.models import User
from tarifaro.core.errors import ApplicationError
from tarifaro.pricing.money import DAYS_PER_YEAR, MONTHS_PER_YEAR
from tarifaro.pricing.offers import TariffType
from tarifaro.tariffs.models import EnergyKind, PowerPriceUnit, Tariff

DAYS_PER_UNIT: dict[str, Decimal] = {
    PowerPriceUnit.DAY: Decimal(1),
    PowerPriceUnit.MONTH: Decimal(DAYS_PER_YEAR) / MONTHS_PER_YEAR,
    PowerPriceUnit.YEAR: Decimal(DAYS_PER_YEAR),
}
PRICE_DECIMAL_PLACES = 8


@dataclass(frozen=True)
class TypedPrices:
    energy_price_p1: Decimal
    energy_price_p2: Decimal
    energy_price_p3: Decimal
    power_price_p1: Decimal = Decimal(0)
    power_price_p2: Decimal = Decimal(0)
    power_price_unit: str = PowerPriceUnit.DAY
    energy_discount_percent: Decimal = Decimal(0)
    surplus_price: Decimal | None = None
    fixed_monthly_eur: Decimal = Decimal(0)
    fixed_daily_eur: Decimal = Decimal(0)
    virtual_battery_percent: Decimal = Decimal(0)


def create_private_tariff(*, owner: User, kind: str, prices: TypedPrices, today: date) -> Tariff:
    if kind == EnergyKind.ELECTRICITY and not prices.power_price_p1:
        raise ApplicationError("required", "Electricity prices require power_price_p1.")
    has_single_price = prices.energy_price_p1 == prices.energy_price_p2 == prices.energy_price_p3
    if kind == EnergyKind.GAS and not has_single_price:
        raise ApplicationError("invalid", "The three energy prices of gas must be equal.")
    tariff = Tariff(
        owner=owner,
        kind=kind,
        type=TariffType.FIXED if has_single_price else TariffType.TIME_OF_USE,
        valid_from=today,
        checked_on=today,
        **asdict(prices),
    )
    tariff.power_price_p1 /= DAYS_PER_UNIT[prices.power_price_unit]
    tariff.power_price_p2 /= DAYS_PER_UNIT[prices.power_price_unit]
    tariff.save()
    return tariff


def get_typed_prices(tariff: Tariff) -> TypedPrices:
    """Return the prices of a private tariff in the unit that its owner typed."""
    days = DAYS_PER_UNIT[tariff.power_price_unit]
    return TypedPrices(
        energy_price_p1=tariff.energy_price_p1,
        energy_price_p2=tariff.energy_price_p2,
        energy_price_p3=tariff.energy_price_p3,
        power_price_p1=round(tariff.power_price_p1 * days, PRICE_DECIMAL_PLACES),
        power_price_p2=round(tariff.power_price_p2 * days, PRICE_DECIMAL_PLACES),
        power_price_unit=tariff.power_price_unit,
        energy_discount_percent=tariff.energy_discount_percent,
        surplus_price=tariff.surplus_price,
        fixed_monthly_eur=tariff.fixed_monthly_eur,
        fixed_daily_eur=tariff.fixed_daily_eur,
        virtual_battery_percent=tariff.virtual_battery_percent,
    )
