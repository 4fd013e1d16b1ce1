from rest_framework import serializers

from tarifaro.core.serializers import ResultSerializer
from tarifaro.solar.design.results import SolarDesignSummary, SolarSimulation
from tarifaro.solar.models import SolarDesign

INSTALLATION_FIELDS = ["kwp", "tilt", "azimuth", "battery_kwh", "cost_eur"]


class SolarInstallationSerializer(serializers.ModelSerializer):
    class Meta:
        model = SolarDesign
        fields = INSTALLATION_FIELDS
        extra_kwargs = {"cost_eur": {"required": True}}


class SolarSimulationSerializer(ResultSerializer):
    class Meta:
        dataclass = SolarSimulation


class SolarDesignSummarySerializer(ResultSerializer):
    class Meta:
        dataclass = SolarDesignSummary


class SolarDesignSerializer(serializers.ModelSerializer):
    results = SolarDesignSummarySerializer(read_only=True)

    class Meta:
        model = SolarDesign
        fields = ["id", *INSTALLATION_FIELDS, "results", "calculated_at"]
        read_only_fields = fields
