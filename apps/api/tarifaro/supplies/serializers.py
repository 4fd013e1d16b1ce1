from collections.abc import Collection
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from stdnum.es import cups as stdnum_cups

from tarifaro.core.models import list_choices
from tarifaro.pricing.social_discount import DiscountCategory
from tarifaro.supplies.locations import locate_postcodes
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.serializers import TariffSummarySerializer, TypedPricesSerializer
from tarifaro.tariffs.summaries import TariffSummary, summarize_tariff
from tarifaro.tariffs.typed_prices import get_typed_prices

EDITABLE_FIELDS = [
    "alias",
    "postcode",
    "power_p1_kw",
    "power_p2_kw",
    "annual_gas_kwh",
    "social_discount",
    "social_discount_limit_kwh",
    "seasonal",
    "second_home",
    "has_solar",
    "has_electric_vehicle",
    "current_tariff_id",
    "current_prices",
]


class SupplySerializer(serializers.ModelSerializer):
    current_tariff_id = serializers.UUIDField(read_only=True, allow_null=True)
    current_tariff = serializers.SerializerMethodField()
    current_prices = serializers.SerializerMethodField()
    social_discount = serializers.ChoiceField(list_choices(DiscountCategory), allow_blank=True)
    latitude = serializers.SerializerMethodField()
    longitude = serializers.SerializerMethodField()

    class Meta:
        model = Supply
        fields = [
            "id",
            "kind",
            "cups",
            *EDITABLE_FIELDS,
            "current_tariff",
            "meter_status",
            "last_sync_at",
            "latitude",
            "longitude",
        ]
        read_only_fields = fields

    @extend_schema_field(TariffSummarySerializer(allow_null=True))
    def get_current_tariff(self, supply: Supply) -> TariffSummary | None:
        return summarize_tariff(supply.current_tariff) if supply.current_tariff else None

    @extend_schema_field(TypedPricesSerializer(allow_null=True))
    def get_current_prices(self, supply: Supply) -> dict[str, Any] | None:
        tariff = supply.current_tariff
        if tariff is None or tariff.owner_id is None:
            return None
        return TypedPricesSerializer(get_typed_prices(tariff)).data

    def get_latitude(self, supply: Supply) -> float:
        return self.context["locations"][supply.postcode].latitude

    def get_longitude(self, supply: Supply) -> float:
        return self.context["locations"][supply.postcode].longitude


def serialize_supplies(supplies: Collection[Supply]) -> list[Any]:
    """Serialize `supplies`, locating all their postcodes with one query."""
    context = {"locations": locate_postcodes([supply.postcode for supply in supplies])}
    return list(SupplySerializer(supplies, many=True, context=context).data)


def serialize_supply(supply: Supply) -> Any:
    return serialize_supplies([supply])[0]


class SupplyUpdateSerializer(serializers.ModelSerializer):
    current_tariff_id = serializers.UUIDField(required=False, allow_null=True)
    current_prices = TypedPricesSerializer(required=False, allow_null=True)

    class Meta:
        model = Supply
        fields = EDITABLE_FIELDS

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("current_tariff_id") and attrs.get("current_prices"):
            raise serializers.ValidationError("Send current_tariff_id or current_prices, not both.")
        return attrs


class SupplyCreateSerializer(SupplyUpdateSerializer):
    cups = serializers.CharField(max_length=40)

    class Meta:
        model = Supply
        fields = ["kind", "cups", *EDITABLE_FIELDS]

    def validate_cups(self, cups: str) -> str:
        if not stdnum_cups.is_valid(cups):
            message = "The format or the check letters are wrong."
            raise serializers.ValidationError(message, "cups_invalid")
        return stdnum_cups.compact(cups)
