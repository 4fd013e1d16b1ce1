from decimal import Decimal
from typing import Any

from rest_framework import serializers

from tarifaro.core.serializers import ResultSerializer
from tarifaro.tariffs.market.daily import PriceDay
from tarifaro.tariffs.models import EnergyKind, PowerPriceUnit
from tarifaro.tariffs.models.tariff_constraints import (
    MAX_DAILY_FEE_EUR,
    MAX_DAILY_POWER_PRICE,
    MAX_ENERGY_PRICE,
    MAX_MONTHLY_FEE_EUR,
)
from tarifaro.tariffs.social_discount import Assessment
from tarifaro.tariffs.summaries import TariffSummary
from tarifaro.tariffs.typed_prices import DAYS_PER_UNIT, PRICE_DECIMAL_PLACES, TypedPrices

MIN_ENERGY_PRICE = Decimal("0.001")
# Well under the regulated P1 toll, and above a monthly price that is declared as annual.
MIN_DAILY_POWER_PRICE_P1 = Decimal("0.02")


class TariffQuerySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(EnergyKind.choices, default=EnergyKind.ELECTRICITY.value)


class TariffSummarySerializer(ResultSerializer):
    class Meta:
        dataclass = TariffSummary


class PriceField(serializers.DecimalField):
    def __init__(self, min_value: Decimal = Decimal(0), **options: Any) -> None:
        super().__init__(
            max_digits=11, decimal_places=PRICE_DECIMAL_PLACES, min_value=min_value, **options
        )


class TypedPricesSerializer(serializers.Serializer):
    energy_price_p1 = PriceField(MIN_ENERGY_PRICE, max_value=MAX_ENERGY_PRICE)
    energy_price_p2 = PriceField(MIN_ENERGY_PRICE, max_value=MAX_ENERGY_PRICE)
    energy_price_p3 = PriceField(MIN_ENERGY_PRICE, max_value=MAX_ENERGY_PRICE)
    power_price_p1 = PriceField(required=False)
    power_price_p2 = PriceField(required=False)
    power_price_unit = serializers.ChoiceField(PowerPriceUnit.choices, required=False)
    energy_discount_percent = PriceField(max_value=Decimal(100), required=False)
    surplus_price = PriceField(max_value=MAX_ENERGY_PRICE, required=False, allow_null=True)
    fixed_monthly_eur = PriceField(max_value=MAX_MONTHLY_FEE_EUR, required=False)
    fixed_daily_eur = PriceField(max_value=MAX_DAILY_FEE_EUR, required=False)
    virtual_battery_percent = PriceField(max_value=Decimal(100), required=False)

    def validate(self, attrs: dict[str, Any]) -> TypedPrices:
        # A PATCH of the parent makes nested fields optional, but prices are replaced as a whole.
        for name, field in self.fields.items():
            if field.required and name not in attrs:
                raise serializers.ValidationError({name: "This field is required."}, "required")
        prices = TypedPrices(**attrs)
        days = DAYS_PER_UNIT[prices.power_price_unit]
        if "power_price_p1" in attrs:
            check_power_price(
                "power_price_p1", prices.power_price_p1 / days, MIN_DAILY_POWER_PRICE_P1
            )
        check_power_price("power_price_p2", prices.power_price_p2 / days, Decimal(0))
        return prices


def check_power_price(field_name: str, daily_price: Decimal, minimum: Decimal) -> None:
    if not minimum <= daily_price <= MAX_DAILY_POWER_PRICE:
        message = f"{daily_price:.4f} EUR per kW and day is implausible; check power_price_unit."
        raise serializers.ValidationError({field_name: message}, "power_price_implausible")


class PriceQuerySerializer(serializers.Serializer):
    province = serializers.RegexField(
        r"^[0-9]{2}$", default="28", help_text="The first two digits of a postcode."
    )


class PriceDaySerializer(ResultSerializer):
    class Meta:
        dataclass = PriceDay


class ApplicantSerializer(serializers.Serializer):
    adult_count = serializers.IntegerField(min_value=1, max_value=20)
    minor_count = serializers.IntegerField(min_value=0, max_value=20)
    annual_income_eur = serializers.FloatField(min_value=0, max_value=10_000_000)
    is_main_residence = serializers.BooleanField(required=False)
    has_special_circumstance = serializers.BooleanField(required=False)
    is_large_family = serializers.BooleanField(required=False)
    has_minimum_pension = serializers.BooleanField(required=False)
    has_minimum_living_income = serializers.BooleanField(required=False)


class AssessmentSerializer(ResultSerializer):
    class Meta:
        dataclass = Assessment
