from rest_framework import serializers

from tarifaro.core.serializers import ResultSerializer
from tarifaro.weather.selectors import WeatherReport


class WeatherQuerySerializer(serializers.Serializer):
    view = serializers.ChoiceField(["month", "year"], default="month")
    date = serializers.DateField(required=False, help_text="A day of the page.")


class WeatherReportSerializer(ResultSerializer):
    class Meta:
        dataclass = WeatherReport
