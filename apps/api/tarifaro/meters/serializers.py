from rest_framework import serializers
from stdnum.es import dni, nie

from tarifaro.core.serializers import ResultSerializer
from tarifaro.meters.selectors import MeterState


class MeterLinkSerializer(serializers.Serializer):
    holder_nif = serializers.CharField(max_length=20)

    def validate_holder_nif(self, text: str) -> str:
        holder_nif = dni.compact(text.replace(".", ""))
        if not (dni.is_valid(holder_nif) or nie.is_valid(holder_nif)):
            message = "Not a DNI or an NIE with a correct check letter."
            raise serializers.ValidationError(message, "holder_nif_invalid")
        return holder_nif


class MeterStateSerializer(ResultSerializer):
    class Meta:
        dataclass = MeterState
