from django.utils import timezone
from rest_framework import serializers

from tarifaro.alerts.models import Alert
from tarifaro.tariffs.selectors import get_logo_url


class AlertSerializer(serializers.ModelSerializer):
    supply_alias = serializers.CharField(source="supply.alias")
    tariff_name = serializers.CharField(source="tariff.name")
    supplier = serializers.CharField(source="tariff.supplier.name")
    logo_url = serializers.SerializerMethodField()
    has_offer_ended = serializers.SerializerMethodField()

    class Meta:
        model = Alert
        fields = [
            "id",
            "supply_id",
            "supply_alias",
            "tariff_id",
            "tariff_name",
            "supplier",
            "logo_url",
            "has_offer_ended",
            "saving_eur",
            "current_annual_eur",
            "sent_at",
            "read",
        ]
        read_only_fields = fields

    def get_logo_url(self, alert: Alert) -> str | None:
        assert alert.tariff.supplier is not None
        return get_logo_url(alert.tariff.supplier.logo.name)

    def get_has_offer_ended(self, alert: Alert) -> bool:
        return alert.tariff.valid_to is not None and alert.tariff.valid_to < timezone.localdate()
