from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_electricity_supply
from tarifaro.weather.selectors import get_weather_report
from tarifaro.weather.serializers import WeatherQuerySerializer, WeatherReportSerializer


class WeatherView(APIView):
    @extend_schema(parameters=[WeatherQuerySerializer], responses=WeatherReportSerializer)
    def get(self, request: Request, supply_id: UUID) -> Response:
        """List daily temperatures and consumption for a month or a year."""
        query = validate_input(WeatherQuerySerializer, request.query_params)
        supply = get_electricity_supply(get_user(request), supply_id)
        report = get_weather_report(supply, query["view"], query.get("date"), timezone.localdate())
        return Response(report)
