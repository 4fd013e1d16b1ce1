from rest_framework import serializers

from tarifaro.comparisons.power.advice import PowerAdvice
from tarifaro.comparisons.power.options import PowerOptions
from tarifaro.core.serializers import ResultSerializer
from tarifaro.supplies.models import MAX_POWER_KW, MIN_POWER_KW


def build_power_field() -> serializers.DecimalField:
    return serializers.DecimalField(
        max_digits=5, decimal_places=3, min_value=MIN_POWER_KW, max_value=MAX_POWER_KW
    )


class PowerOptionsQuerySerializer(serializers.Serializer):
    power_p1_kw = build_power_field()
    power_p2_kw = build_power_field()


class PowerAdviceSerializer(ResultSerializer):
    class Meta:
        dataclass = PowerAdvice


class PowerOptionsSerializer(ResultSerializer):
    class Meta:
        dataclass = PowerOptions
