"""The invariants of a Tariff row, so that no edit can produce an offer with a wrong cost."""

from decimal import Decimal

from django.db.models import BaseConstraint, CheckConstraint, F, Q

from tarifaro.core.constraints import build_range_constraint
from tarifaro.pricing.offers import SpecialRule, TariffType
from tarifaro.tariffs.models.choices import EnergyKind

# Far above any real price, so they refuse a price in the wrong unit (cents, or per year).
MAX_ENERGY_PRICE = Decimal(1)
MAX_DAILY_POWER_PRICE = Decimal("0.5")
MAX_MONTHLY_FEE_EUR = Decimal(500)
MAX_DAILY_FEE_EUR = Decimal(3)
MAXIMUMS: dict[str, Decimal | int] = {
    "energy_price_p1": MAX_ENERGY_PRICE,
    "energy_price_p2": MAX_ENERGY_PRICE,
    "energy_price_p3": MAX_ENERGY_PRICE,
    "later_energy_price_p1": MAX_ENERGY_PRICE,
    "later_energy_price_p2": MAX_ENERGY_PRICE,
    "later_energy_price_p3": MAX_ENERGY_PRICE,
    "special_energy_price": MAX_ENERGY_PRICE,
    "index_margin_price": MAX_ENERGY_PRICE,
    "surcharge_price": MAX_ENERGY_PRICE,
    "surplus_price": MAX_ENERGY_PRICE,
    "surplus_fee_price": MAX_ENERGY_PRICE,
    "power_price_p1": MAX_DAILY_POWER_PRICE,
    "power_price_p2": MAX_DAILY_POWER_PRICE,
    "fixed_monthly_eur": MAX_MONTHLY_FEE_EUR,
    "fixed_daily_eur": MAX_DAILY_FEE_EUR,
    "virtual_battery_monthly_eur": MAX_MONTHLY_FEE_EUR,
    "energy_discount_percent": 100,
    "virtual_battery_percent": 100,
}

IS_GAS = Q(kind=EnergyKind.GAS)
IS_FIXED = Q(type=TariffType.FIXED.value)
IS_REGULATED = Q(type=TariffType.REGULATED.value)
HAS_PUBLISHED_PRICES = IS_REGULATED | Q(type=TariffType.INDEXED.value)
HAS_EMPTY_SCHEDULE = Q(special_hours=[], special_weekdays=[], special_months=[])
RULES_WITHOUT_HOUR_COUNT = ["", SpecialRule.SCHEDULE.value, SpecialRule.CHOSEN_WEEKDAY.value]
HAS_NO_LATER_PRICES = Q(
    later_energy_price_p1=None, later_energy_price_p2=None, later_energy_price_p3=None
)
HAS_LATER_PRICES = Q(
    later_energy_price_p1__isnull=False,
    later_energy_price_p2__isnull=False,
    later_energy_price_p3__isnull=False,
)

CONDITIONS = {
    "has_supplier_or_owner": Q(supplier__isnull=True) ^ Q(owner__isnull=True),
    "fixed_has_one_energy_price": ~IS_FIXED
    | Q(energy_price_p2=F("energy_price_p1"), energy_price_p3=F("energy_price_p1")),
    "has_energy_prices": HAS_PUBLISHED_PRICES
    | Q(energy_price_p1__gt=0, energy_price_p2__gt=0, energy_price_p3__gt=0),
    "indexed_or_regulated_has_no_energy_prices": ~HAS_PUBLISHED_PRICES
    | Q(HAS_NO_LATER_PRICES, energy_price_p1=0, energy_price_p2=0, energy_price_p3=0),
    "has_power_price": IS_GAS | IS_REGULATED | Q(power_price_p1__gt=0),
    "gas_is_fixed_or_regulated": ~IS_GAS | IS_FIXED | IS_REGULATED,
    "short_intro_has_all_later_prices": HAS_LATER_PRICES
    | (HAS_NO_LATER_PRICES & (Q(intro_month_count=None) | Q(intro_month_count__gte=12))),
    "has_special_rule_only_if_advanced": Q(type=TariffType.ADVANCED.value) ^ Q(special_rule=""),
    "has_schedule_only_with_schedule_rule": Q(special_rule=SpecialRule.SCHEDULE.value)
    ^ HAS_EMPTY_SCHEDULE,
    "special_rule_has_hour_count": Q(special_rule__in=RULES_WITHOUT_HOUR_COUNT)
    | Q(special_hour_count__gt=0),
    "schedule_is_in_range": Q(
        special_hours__contained_by=list(range(24)),
        special_weekdays__contained_by=list(range(1, 8)),
        special_months__contained_by=list(range(1, 13)),
    ),
}

TARIFF_CONSTRAINTS: list[BaseConstraint] = [
    *(CheckConstraint(name=f"tariff_{name}", condition=rule) for name, rule in CONDITIONS.items()),
    *(build_range_constraint(name, 0, maximum) for name, maximum in MAXIMUMS.items()),
]
