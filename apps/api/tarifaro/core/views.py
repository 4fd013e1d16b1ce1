from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.core.health import Health, check_health
from tarifaro.core.serializers import ResultSerializer


class PublicView(APIView):
    """Base of the views that need no token. Every other view requires one."""

    authentication_classes = []
    permission_classes = []


class PingView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Tell the app that the API is reachable."""
        return Response(status=204)


class HealthView(PublicView):
    @extend_schema(responses=dict.fromkeys((200, 503), ResultSerializer(dataclass=Health)))
    def get(self, request: Request) -> Response:
        """Report the state of each dependency; 503 if PostgreSQL or Redis is unreachable."""
        health = check_health()
        return Response(health, status=200 if health.database and health.redis else 503)
