from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """Base of the views that need no token. Every other view requires one."""

    authentication_classes = []
    permission_classes = []


class PingView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Tell the app that the API is reachable."""
        return Response(status=204)
