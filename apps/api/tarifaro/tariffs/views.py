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
from tarifaro.tariffs import selectors
from tarifaro.tariffs.models import Supplier
from tarifaro.tariffs.serializers import TariffQuerySerializer, TariffSerializer


class TariffListView(APIView):
    @extend_schema(parameters=[TariffQuerySerializer], responses=TariffSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the catalogue's offers that are valid today."""
        query = validate_input(TariffQuerySerializer, request.query_params)
        tariffs = selectors.list_catalogue(query["kind"], timezone.localdate())
        return Response(TariffSerializer(tariffs, many=True).data)


class LogoView(PublicView):
    content_negotiation_class = IgnoreAcceptHeader

    @extend_schema(responses={(200, "image/*"): bytes})
    def get(self, request: Request, file_name: str) -> FileResponse:
        supplier = get_object_or_404(Supplier, logo=f"logos/{file_name}")
        return FileResponse(supplier.logo.open(), headers={"Cache-Control": "max-age=86400"})
