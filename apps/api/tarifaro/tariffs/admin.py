from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from tarifaro.tariffs.models import Promotion, RegulatedRate, Supplier, Tariff
from tarifaro.tariffs.services import has_equal_prices, save_tariff_version


@admin.register(Supplier)
class SupplierAdmin(admin.ModelAdmin):
    list_display = ["name", "logo"]
    search_fields = ["name"]


@admin.register(Promotion)
class PromotionAdmin(admin.ModelAdmin):
    list_display = ["text", "supplier", "referral_code", "valid_to"]


@admin.register(Tariff)
class TariffAdmin(admin.ModelAdmin):
    list_display = ["name", "supplier", "kind", "type", "valid_from", "valid_to", "checked_on"]
    list_filter = ["kind", "type", "supplier"]
    list_select_related = ["supplier"]
    search_fields = ["name", "supplier__name"]
    ordering = ["supplier__name", "name", "-valid_from"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Tariff]:
        return super().get_queryset(request).filter(owner=None)

    def save_model(self, request: HttpRequest, obj: Tariff, form: Any, change: bool) -> None:
        previous = Tariff.objects.filter(id=obj.id).first()
        if previous and not has_equal_prices(obj, previous):
            obj.valid_from = max(obj.valid_from, timezone.localdate())
        save_tariff_version(obj, previous)


@admin.register(RegulatedRate)
class RegulatedRateAdmin(admin.ModelAdmin):
    list_display = ["code", "value", "valid_from", "valid_to", "source"]
    search_fields = ["code"]
    ordering = ["code", "-valid_from"]
    save_as = True
