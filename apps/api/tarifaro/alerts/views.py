from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.alerts import services
from tarifaro.alerts.selectors import get_alert, list_newest_alerts
from tarifaro.alerts.serializers import AlertSerializer


class AlertListView(APIView):
    @extend_schema(responses=AlertSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the newest 100 alerts."""
        return Response(AlertSerializer(list_newest_alerts(get_user(request)), many=True).data)


class ReadAlertView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, alert_id: UUID) -> Response:
        services.mark_alert_read(get_alert(get_user(request), alert_id))
        return Response(status=204)


class ReadAllAlertsView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_all_alerts_read(get_user(request))
        return Response(status=204)
