from django.conf import settings
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.support.faq import list_answers
from tarifaro.support.serializers import (
    AssistantLinkSerializer,
    FaqAnswerSerializer,
    FaqQuerySerializer,
    SupportTicketSerializer,
)
from tarifaro.support.tickets import create_ticket


class FaqView(APIView):
    @extend_schema(parameters=[FaqQuerySerializer], responses=FaqAnswerSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the best matches of `q` or, without it, every entry by category."""
        query = validate_input(FaqQuerySerializer, request.query_params)
        return Response(list_answers(query["q"], query["locale"]))


class TicketListView(APIView):
    throttle_scope = "tickets"

    def get_throttles(self) -> list[BaseThrottle]:
        return super().get_throttles() if self.request.method == "POST" else []

    @extend_schema(responses=SupportTicketSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(SupportTicketSerializer(get_user(request).tickets.all(), many=True).data)

    @extend_schema(request=SupportTicketSerializer, responses={201: SupportTicketSerializer})
    def post(self, request: Request) -> Response:
        """Open a ticket and mail it to the support address."""
        data = validate_input(SupportTicketSerializer, request.data)
        ticket = create_ticket(get_user(request), **data, now=timezone.now())
        return Response(SupportTicketSerializer(ticket).data, status=201)


class AssistantLinkView(APIView):
    @extend_schema(responses=AssistantLinkSerializer)
    def get(self, request: Request) -> Response:
        """Give the link that opens the chat assistant, or null if none is configured."""
        return Response({"url": settings.ASSISTANT_URL or None})
