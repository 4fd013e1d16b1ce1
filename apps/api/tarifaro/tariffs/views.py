from django.http import FileResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.core.negotiation import IgnoreAcceptHeader
from tarifaro.core.validation import validate_input
from tarifaro.core.views import PublicView
from tarifaro.pricing.social_discount import Applicant
from tarifaro.pricing.zones import get_zone
from tarifaro.tariffs.market.daily import list_price_days
from tarifaro.tariffs.models import Supplier
from tarifaro.tariffs.serializers import (
    ApplicantSerializer,
    AssessmentSerializer,
    PriceDaySerializer,
    PriceQuerySerializer,
    TariffQuerySerializer,
    TariffSummarySerializer,
)
from tarifaro.tariffs.social_discount import assess_applicant
from tarifaro.tariffs.summaries import summarize_catalogue


class TariffListView(APIView):
    @extend_schema(parameters=[TariffQuerySerializer], responses=TariffSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the catalogue's offers that are valid today."""
        query = validate_input(TariffQuerySerializer, request.query_params)
        return Response(summarize_catalogue(query["kind"], timezone.localdate()))


class LogoView(PublicView):
    content_negotiation_class = IgnoreAcceptHeader

    @extend_schema(responses={(200, "image/*"): bytes})
    def get(self, request: Request, file_name: str) -> FileResponse:
        supplier = get_object_or_404(Supplier, logo=f"logos/{file_name}")
        return FileResponse(supplier.logo.open(), headers={"Cache-Control": "max-age=86400"})


class MarketPriceView(APIView):
    @extend_schema(parameters=[PriceQuerySerializer], responses=PriceDaySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the hourly PVPC prices of today and, once published, tomorrow."""
        query = validate_input(PriceQuerySerializer, request.query_params)
        zone = get_zone(query["province"])
        return Response(list_price_days(timezone.localdate(timezone=zone.time_zone), zone))


class SocialDiscountView(APIView):
    @extend_schema(request=ApplicantSerializer, responses=AssessmentSerializer)
    def post(self, request: Request) -> Response:
        """Assess a household's eligibility for the social discount. Nothing is stored."""
        applicant = Applicant(**validate_input(ApplicantSerializer, request.data))
        return Response(assess_applicant(applicant, timezone.localdate()))
