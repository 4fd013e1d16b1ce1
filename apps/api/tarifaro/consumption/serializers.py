from rest_framework import serializers

from tarifaro.consumption.services import ImportSummary
from tarifaro.core.serializers import ResultSerializer


class ConsumptionImportSerializer(serializers.Serializer):
    supply_id = serializers.UUIDField()
    file = serializers.FileField(allow_empty_file=True)


class ImportSummarySerializer(ResultSerializer):
    class Meta:
        dataclass = ImportSummary
