from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tarifaro.bills.confirmation import Confirmation
from tarifaro.bills.drafts.results import BillDraftResult
from tarifaro.bills.meter_check import BillMeterCheck
from tarifaro.bills.models import MAX_ENERGY_KWH, MAX_TOTAL_EUR, Bill
from tarifaro.bills.supply_updates import SupplyUpdate
from tarifaro.core.models import list_choices
from tarifaro.core.serializers import ResultSerializer
from tarifaro.supplies.serializers import SupplyCreateSerializer

# The capacity of the largest QR code.
MAX_QR_TEXT_LENGTH = 4296
ENERGY_FIELDS = ["energy_kwh", "energy_p1_kwh", "energy_p2_kwh", "energy_p3_kwh"]
EDITABLE_FIELDS = [
    "period_start",
    "period_end",
    "total_eur",
    *ENERGY_FIELDS,
    "contract_end",
    "penalty_end",
]


def build_symmetric_range(limit: int) -> dict[str, Any]:
    return {"min_value": Decimal(-limit), "max_value": Decimal(limit)}


class BillDraftCreateSerializer(serializers.Serializer):
    qr_text = serializers.CharField(required=False, max_length=MAX_QR_TEXT_LENGTH)
    file = serializers.FileField(required=False, allow_empty_file=True)
    supply_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("qr_text" in attrs) == ("file" in attrs):
            raise serializers.ValidationError("Send either qr_text or file.")
        return attrs


class BillDraftResultSerializer(ResultSerializer):
    class Meta:
        dataclass = BillDraftResult


class BillMeterCheckSerializer(ResultSerializer):
    class Meta:
        dataclass = BillMeterCheck


class BillQuerySerializer(serializers.Serializer):
    supply_id = serializers.UUIDField()


class BillSerializer(serializers.ModelSerializer):
    supply_id = serializers.UUIDField(read_only=True)
    file_uri = serializers.SerializerMethodField()
    meter_check = serializers.SerializerMethodField()

    class Meta:
        model = Bill
        fields = [
            "id",
            "supply_id",
            *EDITABLE_FIELDS,
            "day_count",
            "supplier_name",
            "parsed_ok",
            "is_adjustment",
            "surplus_eur",
            "max_demand_p1_kw",
            "max_demand_p2_kw",
            "file_uri",
            "file_name",
            "content_type",
            "page_count",
            "meter_check",
        ]
        read_only_fields = fields

    def get_file_uri(self, bill: Bill) -> str | None:
        return f"/bills/{bill.id}/file" if bill.file else None

    @extend_schema_field(BillMeterCheckSerializer(allow_null=True))
    def get_meter_check(self, bill: Bill) -> BillMeterCheck | None:
        return self.context["meter_checks"].get(bill.id)


class BillUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = Bill
        fields = EDITABLE_FIELDS
        extra_kwargs = {
            "total_eur": build_symmetric_range(MAX_TOTAL_EUR),
            **{name: build_symmetric_range(MAX_ENERGY_KWH) for name in ENERGY_FIELDS},
        }


class BillCreateSerializer(BillUpdateSerializer):
    supply_id = serializers.UUIDField(required=False)
    new_supply = SupplyCreateSerializer(required=False)
    draft_id = serializers.UUIDField(required=False)
    supply_updates = serializers.ListField(
        child=serializers.ChoiceField(list_choices(SupplyUpdate)), required=False
    )
    replaces_duplicate = serializers.BooleanField(required=False)

    class Meta(BillUpdateSerializer.Meta):
        fields = [
            "supply_id",
            "new_supply",
            "draft_id",
            "supply_updates",
            "replaces_duplicate",
            *EDITABLE_FIELDS,
        ]

    def validate(self, attrs: dict[str, Any]) -> Confirmation:
        if ("supply_id" in attrs) == ("new_supply" in attrs):
            raise serializers.ValidationError("Send either supply_id or new_supply.")
        bill_values = {name: attrs.pop(name) for name in EDITABLE_FIELDS if name in attrs}
        return Confirmation(bill_values=bill_values, **attrs)
