from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.bills.documents.content import check_byte_count
from tarifaro.bills.drafts import services
from tarifaro.bills.drafts.results import describe_draft
from tarifaro.bills.selectors import get_draft
from tarifaro.bills.serializers import BillDraftCreateSerializer, BillDraftResultSerializer
from tarifaro.core.parsers import OrjsonParser
from tarifaro.core.validation import validate_input
from tarifaro.supplies.selectors import get_supply


class BillDraftListView(APIView):
    parser_classes = [OrjsonParser, MultiPartParser]

    @property
    def throttle_scope(self) -> str:
        return "bills" if self.request.content_type == OrjsonParser.media_type else "uploads"

    @extend_schema(request=BillDraftCreateSerializer, responses={201: BillDraftResultSerializer})
    def post(self, request: Request) -> Response:
        """Read a bill's QR code, PDF or photo. Nothing is saved as a bill until POST /bills."""
        data, user = validate_input(BillDraftCreateSerializer, request.data), get_user(request)
        supply = get_supply(user, data["supply_id"]) if "supply_id" in data else None
        if "file" in data:
            check_byte_count(data["file"].size)
            draft = services.create_draft_from_file(user, supply, data["file"].read())
        else:
            draft = services.create_draft_from_qr_text(user, supply, data["qr_text"])
        return Response(describe_draft(draft, timezone.localdate()), status=201)


class BillDraftDetailView(APIView):
    @extend_schema(responses=BillDraftResultSerializer)
    def get(self, request: Request, draft_id: UUID) -> Response:
        draft = get_draft(get_user(request), draft_id)
        return Response(describe_draft(draft, timezone.localdate()))
