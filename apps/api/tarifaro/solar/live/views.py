from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.solar.live.links import link_inverter, unlink_inverter
from tarifaro.solar.live.selectors import get_solar_live
from tarifaro.solar.live.serializers import SolarLinkSerializer, SolarLiveSerializer
from tarifaro.solar.models import SolarLink
from tarifaro.supplies.selectors import get_electricity_supply


class SolarLinkListView(APIView):
    throttle_scope = "inverter_links"

    @extend_schema(request=SolarLinkSerializer, responses={201: SolarLiveSerializer})
    def post(self, request: Request) -> Response:
        """Test the credentials with the maker, then create or replace the supply's link."""
        data = validate_input(SolarLinkSerializer, request.data)
        supply = get_electricity_supply(get_user(request), data["supply_id"])
        live = link_inverter(supply, data["maker"], data["credentials"], timezone.now())
        return Response(live, status=201)


class SolarLinkDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, link_id: UUID) -> Response:
        """Erase the credentials and the readings."""
        link = get_object_or_404(SolarLink, id=link_id, supply__user=get_user(request))
        unlink_inverter(link, timezone.now())
        return Response(status=204)


class SolarLiveView(APIView):
    @extend_schema(responses=SolarLiveSerializer)
    def get(self, request: Request, supply_id: UUID) -> Response:
        """Return the stored readings. This does not poll the inverter."""
        supply = get_electricity_supply(get_user(request), supply_id)
        return Response(get_solar_live(supply, timezone.now()))
