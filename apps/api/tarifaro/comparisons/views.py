from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.comparisons import serializers
from tarifaro.comparisons.breakdown import get_offer_breakdown
from tarifaro.comparisons.services import run_comparison
from tarifaro.comparisons.summary import build_home_summary
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.selectors import list_visible_tariffs


class ComparisonView(APIView):
    throttle_scope = "comparisons"

    @extend_schema(
        request=serializers.ComparisonSerializer, responses=serializers.ComparisonResultSerializer
    )
    def post(self, request: Request) -> Response:
        """Rank the eligible offers by what the supply's consumption would have cost."""
        data = validate_input(serializers.ComparisonSerializer, request.data)
        supply = get_supply(get_user(request), data["supply_id"])
        return Response(run_comparison(supply, PriceSnapshot(timezone.now())))


class OfferBreakdownView(APIView):
    throttle_scope = "comparisons"

    @extend_schema(responses=serializers.OfferBreakdownSerializer)
    def get(self, request: Request, supply_id: UUID, tariff_id: UUID) -> Response:
        """Break an offer's cost down by bill line and by month."""
        supply = get_supply(get_user(request), supply_id)
        tariffs = list_visible_tariffs(supply.user_id)
        tariff = get_object_or_404(tariffs, id=tariff_id, kind=supply.kind)
        return Response(get_offer_breakdown(supply, tariff, PriceSnapshot(timezone.now())))


class HomeSummaryView(APIView):
    @extend_schema(responses=serializers.HomeSummarySerializer)
    def get(self, request: Request) -> Response:
        """Summarize each supply, recomputing the comparisons that are stale."""
        return Response(build_home_summary(get_user(request), timezone.now()))
