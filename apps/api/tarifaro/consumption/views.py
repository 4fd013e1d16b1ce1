from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.consumption.serializers import ConsumptionImportSerializer, ImportSummarySerializer
from tarifaro.consumption.services import import_consumption_file
from tarifaro.core.tables.limits import check_size
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_electricity_supply


class ConsumptionImportView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "uploads"

    @extend_schema(request=ConsumptionImportSerializer, responses={201: ImportSummarySerializer})
    def post(self, request: Request) -> Response:
        """Merge the hours of a CSV, Excel or ZIP file into a supply. A failure stores nothing."""
        data = validate_input(ConsumptionImportSerializer, request.data)
        check_size(data["file"].size)
        supply = get_electricity_supply(get_user(request), data["supply_id"])
        summary = import_consumption_file(supply, data["file"].read(), timezone.now())
        return Response(summary, status=201)
