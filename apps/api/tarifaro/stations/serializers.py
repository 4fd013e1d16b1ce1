from typing import Any

from rest_framework import serializers

from tarifaro.core.models import list_choices
from tarifaro.core.serializers import ResultSerializer
from tarifaro.stations.area import StationArea, StationOrder
from tarifaro.stations.models import ANY_CONNECTOR
from tarifaro.stations.records import ConnectorType, FuelType, StationKind, StationRecord
from tarifaro.stations.saved_places import SavedPlaceEntry


class AreaQuerySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(list_choices(StationKind))
    south = serializers.FloatField(min_value=-90, max_value=90)
    west = serializers.FloatField(min_value=-180, max_value=180)
    north = serializers.FloatField(min_value=-90, max_value=90)
    east = serializers.FloatField(min_value=-180, max_value=180)
    fuel = serializers.ChoiceField(list_choices(FuelType), default=FuelType.GASOLINE_95.value)
    connector = serializers.ChoiceField(
        [(ANY_CONNECTOR, ANY_CONNECTOR), *list_choices(ConnectorType)], default=ANY_CONNECTOR
    )
    min_power_kw = serializers.IntegerField(min_value=0, max_value=1000, default=0)
    order = serializers.ChoiceField(
        list_choices(StationOrder),
        default=StationOrder.BEST.value,
        help_text="`best` is the lowest price or the highest power first.",
    )
    lat = serializers.FloatField(
        min_value=-90, max_value=90, required=False, help_text="The origin of `order=distance`."
    )
    lon = serializers.FloatField(min_value=-180, max_value=180, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["south"] > attrs["north"] or attrs["west"] > attrs["east"]:
            raise serializers.ValidationError("south and west must not exceed north and east.")
        return attrs


class StationAreaSerializer(ResultSerializer):
    class Meta:
        dataclass = StationArea


class StationRecordSerializer(ResultSerializer):
    class Meta:
        dataclass = StationRecord


class SavedPlaceEntrySerializer(ResultSerializer):
    class Meta:
        dataclass = SavedPlaceEntry
