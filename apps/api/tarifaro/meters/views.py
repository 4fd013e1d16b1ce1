from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.meters import services
from tarifaro.meters.selectors import get_meter_state
from tarifaro.meters.serializers import MeterLinkSerializer, MeterStateSerializer
from tarifaro.supplies.selectors import get_electricity_supply


class MeterView(APIView):
    @extend_schema(responses=MeterStateSerializer)
    def get(self, request: Request, supply_id: UUID) -> Response:
        supply = get_electricity_supply(get_user(request), supply_id)
        return Response(get_meter_state(supply, timezone.now()))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, supply_id: UUID) -> Response:
        """Revoke the link. A sync under way stores nothing more."""
        services.revoke_link(get_electricity_supply(get_user(request), supply_id))
        return Response(status=204)


class MeterLinkView(APIView):
    throttle_scope = "meter_links"

    @extend_schema(request=MeterLinkSerializer, responses={202: MeterStateSerializer})
    def post(self, request: Request, supply_id: UUID) -> Response:
        """Request a link. A worker then assigns the end date to enter in Datadis."""
        supply = get_electricity_supply(get_user(request), supply_id)
        data = validate_input(MeterLinkSerializer, request.data)
        services.request_link(supply, data["holder_nif"], timezone.now())
        return Response(get_meter_state(supply, timezone.now()), status=202)


class MeterSyncView(APIView):
    throttle_scope = "meter_syncs"

    @extend_schema(request=None, responses={202: MeterStateSerializer})
    def post(self, request: Request, supply_id: UUID) -> Response:
        """Check a pending link now, or sync a linked one as far as the 24-hour rule allows."""
        supply = get_electricity_supply(get_user(request), supply_id)
        services.request_run(supply, timezone.now())
        return Response(get_meter_state(supply, timezone.now()), status=202)
