from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.comparisons.reports import serializers
from tarifaro.comparisons.reports.selectors import get_consumption, get_consumption_day
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_electricity_supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


class ConsumptionView(APIView):
    @extend_schema(
        parameters=[serializers.ConsumptionQuerySerializer],
        responses=serializers.ConsumptionResultSerializer,
    )
    def get(self, request: Request) -> Response:
        """Aggregate and price one month, year or billing period of readings."""
        query = validate_input(serializers.ConsumptionQuerySerializer, request.query_params)
        supply = get_electricity_supply(get_user(request), query["supply_id"])
        prices = PriceSnapshot(timezone.now())
        return Response(get_consumption(supply, query["view"], query.get("date"), prices))


class ConsumptionDayView(APIView):
    @extend_schema(
        parameters=[serializers.ConsumptionDayQuerySerializer],
        responses=serializers.ConsumptionDaySerializer,
    )
    def get(self, request: Request) -> Response:
        """List the 23, 24 or 25 hours of a local day."""
        query = validate_input(serializers.ConsumptionDayQuerySerializer, request.query_params)
        supply = get_electricity_supply(get_user(request), query["supply_id"])
        return Response(get_consumption_day(supply, query["date"]))
