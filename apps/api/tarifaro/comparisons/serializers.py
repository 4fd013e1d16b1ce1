from rest_framework import serializers

from tarifaro.comparisons.breakdown import OfferBreakdown
from tarifaro.comparisons.results import ComparisonResult
from tarifaro.comparisons.summary import HomeSummary
from tarifaro.core.serializers import ResultSerializer


class ComparisonSerializer(serializers.Serializer):
    supply_id = serializers.UUIDField()


class ComparisonResultSerializer(ResultSerializer):
    class Meta:
        dataclass = ComparisonResult


class OfferBreakdownSerializer(ResultSerializer):
    class Meta:
        dataclass = OfferBreakdown


class HomeSummarySerializer(ResultSerializer):
    class Meta:
        dataclass = HomeSummary
