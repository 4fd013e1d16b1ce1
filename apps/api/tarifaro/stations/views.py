from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input
from tarifaro.stations.area import AreaQuery, get_area
from tarifaro.stations.saved_places import delete_saved_place, list_saved_places, save_place
from tarifaro.stations.selectors import get_station
from tarifaro.stations.serializers import (
    AreaQuerySerializer,
    SavedPlaceEntrySerializer,
    StationAreaSerializer,
    StationRecordSerializer,
)


class StationAreaView(APIView):
    @extend_schema(
        operation_id="stations_area_retrieve",
        parameters=[AreaQuerySerializer],
        responses=StationAreaSerializer,
    )
    def get(self, request: Request) -> Response:
        values = validate_input(AreaQuerySerializer, request.query_params)
        return Response(get_area(AreaQuery(**values)))


class StationDetailView(APIView):
    @extend_schema(responses=StationRecordSerializer)
    def get(self, request: Request, kind: str, external_id: str) -> Response:
        return Response(get_station(kind, external_id))


class SavedPlaceListView(APIView):
    @extend_schema(responses=SavedPlaceEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(list_saved_places(get_user(request)))


class SavedPlaceDetailView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, kind: str, external_id: str) -> Response:
        save_place(get_user(request), get_station(kind, external_id))
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, kind: str, external_id: str) -> Response:
        delete_saved_place(get_user(request), kind, external_id)
        return Response(status=204)
