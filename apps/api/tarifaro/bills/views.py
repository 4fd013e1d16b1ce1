from typing import Any
from uuid import UUID

from django.http import Http404, HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.bills import services
from tarifaro.bills.confirmation import create_bill
from tarifaro.bills.documents.client import render_page_jpeg
from tarifaro.bills.documents.content import FILE_EXTENSIONS
from tarifaro.bills.meter_check import check_bills
from tarifaro.bills.models import Bill
from tarifaro.bills.selectors import get_bill
from tarifaro.bills.serializers import (
    BillCreateSerializer,
    BillQuerySerializer,
    BillSerializer,
    BillUpdateSerializer,
)
from tarifaro.core.file_responses import PRIVATE_HEADERS, build_file_response
from tarifaro.core.negotiation import IgnoreAcceptHeader
from tarifaro.core.validation import validate_input
from tarifaro.supplies.models import Supply
from tarifaro.supplies.selectors import get_supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


def serialize_bills(supply: Supply, bills: list[Bill]) -> Any:
    meter_checks = check_bills(supply, bills, PriceSnapshot(timezone.now()))
    return BillSerializer(bills, many=True, context={"meter_checks": meter_checks}).data


def serialize_bill(bill: Bill) -> Any:
    return serialize_bills(bill.supply, [bill])[0]


class BillListView(APIView):
    throttle_scope = "bills"

    @extend_schema(parameters=[BillQuerySerializer], responses=BillSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List a supply's bills, newest first, each checked against the meter."""
        query = validate_input(BillQuerySerializer, request.query_params)
        supply = get_supply(get_user(request), query["supply_id"])
        return Response(serialize_bills(supply, list(supply.bills.all())))

    @extend_schema(request=BillCreateSerializer, responses={201: BillSerializer})
    def post(self, request: Request) -> Response:
        """Save a bill, with its draft's file, to an existing supply or to a new one."""
        confirmation = validate_input(BillCreateSerializer, request.data)
        bill = create_bill(get_user(request), confirmation, timezone.now())
        return Response(serialize_bill(bill), status=201)


class BillDetailView(APIView):
    throttle_scope = "bills"

    @extend_schema(responses=BillSerializer)
    def get(self, request: Request, bill_id: UUID) -> Response:
        return Response(serialize_bill(get_bill(get_user(request), bill_id)))

    @extend_schema(request=BillUpdateSerializer, responses=BillSerializer)
    def patch(self, request: Request, bill_id: UUID) -> Response:
        bill = get_bill(get_user(request), bill_id)
        changes = validate_input(BillUpdateSerializer, request.data, partial=True)
        return Response(serialize_bill(services.update_bill(bill, changes, timezone.now())))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, bill_id: UUID) -> Response:
        services.delete_bill(get_bill(get_user(request), bill_id), timezone.now())
        return Response(status=204)


class BillFileView(APIView):
    content_negotiation_class = IgnoreAcceptHeader
    throttle_scope = "bill_files"

    @extend_schema(
        responses={(200, media_type): OpenApiTypes.BINARY for media_type in FILE_EXTENSIONS}
    )
    def get(self, request: Request, bill_id: UUID) -> HttpResponse:
        """Download the uploaded file, unchanged."""
        bill = get_bill(get_user(request), bill_id)
        if bill.file_name is None:
            raise Http404
        return build_file_response(bill.file, bill.content_type, bill.file_name)


class BillPageView(APIView):
    content_negotiation_class = IgnoreAcceptHeader
    throttle_scope = "bill_files"

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, bill_id: UUID, page_index: int) -> HttpResponse:
        """Render a page of the file, counted from 0, so that the app needs no PDF viewer."""
        bill = get_bill(get_user(request), bill_id)
        if page_index >= bill.page_count:
            raise Http404
        image = render_page_jpeg(bill.read_file(), page_index)
        return HttpResponse(image, "image/jpeg", headers=PRIVATE_HEADERS)
