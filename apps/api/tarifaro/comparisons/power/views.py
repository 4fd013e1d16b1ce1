from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.comparisons.power import serializers
from tarifaro.comparisons.power.advice import get_power_advice
from tarifaro.comparisons.power.options import list_power_options
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_electricity_supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


class PowerAdviceView(APIView):
    @extend_schema(responses=serializers.PowerAdviceSerializer)
    def get(self, request: Request, supply_id: UUID) -> Response:
        """Recommend a contracted power for each period."""
        supply = get_electricity_supply(get_user(request), supply_id)
        return Response(get_power_advice(supply, PriceSnapshot(timezone.now())))


class PowerOptionsView(APIView):
    @extend_schema(
        parameters=[serializers.PowerOptionsQuerySerializer],
        responses=serializers.PowerOptionsSerializer,
    )
    def get(self, request: Request, supply_id: UUID) -> Response:
        """Price every power of each period, with the other period at the given power."""
        query = validate_input(serializers.PowerOptionsQuerySerializer, request.query_params)
        supply = get_electricity_supply(get_user(request), supply_id)
        p1_kw, p2_kw = float(query["power_p1_kw"]), float(query["power_p2_kw"])
        return Response(list_power_options(supply, p1_kw, p2_kw, PriceSnapshot(timezone.now())))
