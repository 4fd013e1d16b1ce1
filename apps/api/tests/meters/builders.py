from datetime import date, timedelta

import httpx
from django.utils import timezone

from dev.fakes.datadis import OPERATOR_NIF, OPERATOR_PASSWORD
from dev.fakes.datadis.server import FakeDatadis
from dev.fakes.datadis.supplies import FakeAuthorization, FakeSupply
from tarifaro.consumption.readings import HourReading
from tarifaro.meters.models import MeterLink
from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID
from tests.factories import create_client

HOLDER_NIF = "12345678Z"
CONSUMPTION = "get-consumption-data-v2"


class RecordingDatadis(FakeDatadis):
    """Records each request. A stub replaces the response after the fake has counted the query."""

    def __init__(self):
        super().__init__(OPERATOR_NIF, OPERATOR_PASSWORD)
        self.urls = []
        self.stubs = {}

    def handle_request(self, request):
        self.urls.append(request.url)
        response = super().handle_request(request)
        key = (request.url.path.rsplit("/", 1)[-1], request.url.params.get("startDate"))
        stub = self.stubs.get(key, response)
        if isinstance(stub, BaseException):
            raise stub
        if callable(stub):
            stub()
            return response
        return stub

    def stub_response(self, endpoint, stub, month=None):
        """`stub` is a response, an exception, or a function to call before the usual response."""
        self.stubs[endpoint, month] = stub

    def list_params(self, endpoint):
        return [url.params for url in self.urls if url.path.endswith(endpoint)]

    def list_requested_months(self):
        return [params["startDate"] for params in self.list_params(CONSUMPTION)]


def create_linked_supply(datadis, supply, holder_nif=HOLDER_NIF):
    """Link `supply` without syncing it, and return its counterpart at the fake."""
    end_date = date(2028, 9, 1) + timedelta(days=len(datadis.authorizations))
    MeterLink.objects.create(
        supply=supply,
        base_cups=supply.cups,
        holder_nif=holder_nif,
        authorization_end=end_date,
        requested_at=timezone.now(),
        next_run_at=timezone.now(),
    )
    supply.meter_status = "linked"
    supply.save()
    meter = FakeSupply(f"{supply.cups}0F", holder_nif)
    datadis.supplies.append(meter)
    datadis.authorizations.append(FakeAuthorization(holder_nif, meter.cups, end_date))
    return meter


def build_hours(first_day, day_count=1, import_kwh=0.5, export_kwh=None, is_estimated=False):
    start = get_day_start(first_day, MADRID)
    return [
        HourReading(start + timedelta(hours=index), import_kwh, export_kwh, is_estimated)
        for index in range(day_count * 24)
    ]


def build_rows_response(key, rows, failed_distributor_codes=()):
    failures = [{"distributorCode": code} for code in failed_distributor_codes]
    return httpx.Response(200, json={key: rows, "distributorError": failures})


def get_meter_state(supply):
    """Use a new session, because tests move the clock past a token's lifetime."""
    return create_client(supply.user).get(f"/supplies/{supply.id}/meter").json()


def get_outcome(supply):
    state = get_meter_state(supply)
    return state["status"], state["link"]["problem"]


def list_distinct_values(supply):
    return list(supply.hours.values_list("import_kwh", "export_kwh").distinct())
