from typing import Any

from rest_framework import serializers

from tarifaro.core.models import list_choices
from tarifaro.core.serializers import ResultSerializer
from tarifaro.solar.inverters.makers import CLIENT_CLASSES, Maker
from tarifaro.solar.live.selectors import SolarLive

# A token is sent in a header.
PRINTABLE_ASCII_PATTERN = r"^[!-~]+$"
# One DNS label, so that the request stays under Huawei's domain.
SUBDOMAIN_PATTERN = r"^[a-z0-9]+$"


class SolarLinkSerializer(serializers.Serializer):
    """SolaX and FoxESS take token and serial_number. Huawei takes the other credentials."""

    supply_id = serializers.UUIDField()
    maker = serializers.ChoiceField(list_choices(Maker))
    token = serializers.RegexField(PRINTABLE_ASCII_PATTERN, max_length=200, required=False)
    serial_number = serializers.CharField(max_length=60, required=False)
    username = serializers.CharField(max_length=100, required=False)
    password = serializers.CharField(max_length=100, required=False, trim_whitespace=False)
    server = serializers.RegexField(SUBDOMAIN_PATTERN, max_length=30, required=False)
    plant_name = serializers.CharField(max_length=100, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs.setdefault("plant_name", "")
        names = CLIENT_CLASSES[attrs["maker"]].credential_names
        if missing_names := [name for name in names if name not in attrs]:
            message = f"Maker {attrs['maker']} requires this field."
            raise serializers.ValidationError(dict.fromkeys(missing_names, message), "required")
        return attrs | {"credentials": {name: attrs[name] for name in names}}


class SolarLiveSerializer(ResultSerializer):
    class Meta:
        dataclass = SolarLive
