from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.supplies import services
from tarifaro.supplies.selectors import get_supply, list_supplies
from tarifaro.supplies.serializers import (
    SupplyCreateSerializer,
    SupplySerializer,
    SupplyUpdateSerializer,
    serialize_supplies,
    serialize_supply,
)


class SupplyListView(APIView):
    @extend_schema(responses=SupplySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(serialize_supplies(list(list_supplies(get_user(request)))))

    @extend_schema(request=SupplyCreateSerializer, responses={201: SupplySerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(SupplyCreateSerializer, request.data)
        supply = services.create_supply(get_user(request), values, timezone.now())
        return Response(serialize_supply(supply), status=201)


class SupplyDetailView(APIView):
    @extend_schema(responses=SupplySerializer)
    def get(self, request: Request, supply_id: UUID) -> Response:
        return Response(serialize_supply(get_supply(get_user(request), supply_id)))

    @extend_schema(request=SupplyUpdateSerializer, responses=SupplySerializer)
    def patch(self, request: Request, supply_id: UUID) -> Response:
        supply = get_supply(get_user(request), supply_id)
        changes = validate_input(SupplyUpdateSerializer, request.data, partial=True)
        supply = services.update_supply(supply, changes, timezone.now())
        return Response(serialize_supply(supply))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, supply_id: UUID) -> Response:
        services.delete_supply(get_supply(get_user(request), supply_id))
        return Response(status=204)
