from datetime import date

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from tarifaro.comparisons.reports.selectors import ConsumptionDay, ConsumptionResult, ReportView
from tarifaro.core.models import list_choices
from tarifaro.core.serializers import ResultSerializer

DAY_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2099, 12, 31))]


class ConsumptionQuerySerializer(serializers.Serializer):
    supply_id = serializers.UUIDField()
    view = serializers.ChoiceField(list_choices(ReportView), default=ReportView.MONTH.value)
    date = serializers.DateField(required=False, help_text="A day of the page.")


class ConsumptionDayQuerySerializer(serializers.Serializer):
    supply_id = serializers.UUIDField()
    date = serializers.DateField(validators=DAY_VALIDATORS)


class ConsumptionResultSerializer(ResultSerializer):
    class Meta:
        dataclass = ConsumptionResult


class ConsumptionDaySerializer(ResultSerializer):
    class Meta:
        dataclass = ConsumptionDay
