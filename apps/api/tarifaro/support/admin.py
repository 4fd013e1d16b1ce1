from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone

from tarifaro.core.admin_forms import WIDE_TEXT_FIELDS
from tarifaro.support.models import FaqEntry, SupportTicket
from tarifaro.support.tickets import answer_ticket


@admin.register(FaqEntry)
class FaqEntryAdmin(admin.ModelAdmin):
    list_display = ["question_es", "category", "position"]
    list_filter = ["category"]
    search_fields = ["question_es", "question_en"]
    ordering = ["category", "position"]
    formfield_overrides = WIDE_TEXT_FIELDS


@admin.register(SupportTicket)
class SupportTicketAdmin(admin.ModelAdmin):
    list_display = ["subject", "user", "status", "created_at", "support_mailed_at"]
    list_filter = ["status"]
    search_fields = ["subject", "user__email"]
    fields = ["user", "created_at", "subject", "body", "answer", "status", "user_mailed_at"]
    readonly_fields = ["user", "created_at", "subject", "body", "user_mailed_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: SupportTicket, form: Any, change: bool) -> None:
        answer_ticket(obj.id, answer=obj.answer, status=obj.status, now=timezone.now())
