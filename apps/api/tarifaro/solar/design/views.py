from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.solar.design.serializers import (
    SolarDesignSerializer,
    SolarInstallationSerializer,
    SolarSimulationSerializer,
)
from tarifaro.solar.design.services import build_installation, create_design, save_design
from tarifaro.solar.design.simulation import simulate_installation
from tarifaro.solar.models import SolarDesign
from tarifaro.supplies.selectors import get_electricity_supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


class SimulationView(APIView):
    throttle_scope = "solar_designs"

    @extend_schema(request=SolarInstallationSerializer, responses=SolarSimulationSerializer)
    def post(self, request: Request, supply_id: UUID) -> Response:
        """Run an installation against the supply's hours, without saving it."""
        supply = get_electricity_supply(get_user(request), supply_id)
        installation = build_installation(validate_input(SolarInstallationSerializer, request.data))
        return Response(simulate_installation(supply, installation, PriceSnapshot(timezone.now())))


class DesignListView(APIView):
    throttle_scope = "solar_designs"

    @extend_schema(responses=SolarDesignSerializer(many=True))
    def get(self, request: Request, supply_id: UUID) -> Response:
        supply = get_electricity_supply(get_user(request), supply_id)
        return Response(SolarDesignSerializer(supply.solar_designs.all(), many=True).data)

    @extend_schema(request=SolarInstallationSerializer, responses={201: SolarDesignSerializer})
    def post(self, request: Request, supply_id: UUID) -> Response:
        supply = get_electricity_supply(get_user(request), supply_id)
        values = validate_input(SolarInstallationSerializer, request.data)
        design = create_design(supply, values, PriceSnapshot(timezone.now()))
        return Response(SolarDesignSerializer(design).data, status=201)


class DesignDetailView(APIView):
    throttle_scope = "solar_designs"

    @extend_schema(request=SolarInstallationSerializer, responses=SolarDesignSerializer)
    def put(self, request: Request, design_id: UUID) -> Response:
        design = self.get_design(design_id)
        values = validate_input(SolarInstallationSerializer, request.data)
        design = save_design(design, values, PriceSnapshot(timezone.now()))
        return Response(SolarDesignSerializer(design).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, design_id: UUID) -> Response:
        self.get_design(design_id).delete()
        return Response(status=204)

    def get_design(self, design_id: UUID) -> SolarDesign:
        return get_object_or_404(SolarDesign, id=design_id, supply__user=get_user(self.request))
