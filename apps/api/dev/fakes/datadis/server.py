"""A fake of the Datadis private API, with the refusals and quirks that its users report."""

import json
import secrets
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any

import httpx
from django.utils import timezone

from dev.fakes.datadis.supplies import DISTRIBUTOR_CODE, FakeAuthorization, FakeSupply, Row
from tarifaro.consumption.ranges import DateRange, add_months

DAY = timedelta(hours=24)
MAX_FAILED_LOGIN_COUNT = 3
SPAN_PARAMETERS = {"cups", "distributorCode", "startDate", "endDate"}
REQUIRED_PARAMETERS: dict[str, set[str]] = {
    "list-authorization": set(),
    "get-supplies-v2": set(),
    "get-contract-detail-v2": {"cups", "distributorCode"},
    "get-consumption-data-v2": SPAN_PARAMETERS | {"measurementType", "pointType"},
    "get-max-power-v2": SPAN_PARAMETERS,
}


@dataclass
class FakeDatadis:
    username: str
    password: str
    supplies: list[FakeSupply] = field(default_factory=list)
    authorizations: list[FakeAuthorization] = field(default_factory=list)
    failed_login_count: int = 0
    token_expiries: dict[str, datetime] = field(default_factory=dict)
    query_expiries: dict[str, datetime] = field(default_factory=dict)

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        endpoint, params = request.url.path.rsplit("/", 1)[-1], request.url.params
        if endpoint == "login":
            return self.log_in(httpx.QueryParams(request.content))
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if not is_unexpired(self.token_expiries.get(token)):
            return httpx.Response(401, json={"status": 401, "error": "Unauthorized"})
        if endpoint not in REQUIRED_PARAMETERS:
            return httpx.Response(403, text="403 Forbidden")
        accepts_json = request.headers.get("Accept") == "application/json"
        if not accepts_json or not REQUIRED_PARAMETERS[endpoint] <= params.keys():
            return httpx.Response(500)
        if endpoint == "list-authorization":
            return self.list_authorizations(params.get("ownerNif"))
        return self.serve_supply_data(endpoint, params)

    def log_in(self, form: httpx.QueryParams) -> httpx.Response:
        is_correct = (form.get("username"), form.get("password")) == (self.username, self.password)
        if not is_correct or self.failed_login_count >= MAX_FAILED_LOGIN_COUNT:
            self.failed_login_count += 1
            return httpx.Response(500, json={"message": "Bad credentials"})
        token = secrets.token_urlsafe()
        self.failed_login_count = 0
        self.token_expiries[token] = timezone.now() + DAY
        return httpx.Response(200, text=token)

    def list_authorizations(self, holder_nif: str | None) -> httpx.Response:
        grants = [grant for grant in self.authorizations if holder_nif in (None, grant.holder_nif)]
        return build_json(
            [grant.build_row(self.username, timezone.localdate()) for grant in grants]
        )

    def list_visible_supplies(self, authorized_nif: str | None) -> list[FakeSupply]:
        if authorized_nif is None:
            return [supply for supply in self.supplies if supply.holder_nif == self.username]
        granted = [
            (grant.holder_nif, grant.cups)
            for grant in self.authorizations
            if grant.holder_nif == authorized_nif != self.username
            and grant.is_active(timezone.localdate())
        ]
        return [supply for supply in self.supplies if (supply.holder_nif, supply.cups) in granted]

    def serve_supply_data(self, endpoint: str, params: httpx.QueryParams) -> httpx.Response:
        supplies = self.list_visible_supplies(params.get("authorizedNif"))
        if endpoint == "get-supplies-v2":
            if supplies:
                return build_envelope("supplies", [item.build_supply_row() for item in supplies])
            if "authorizedNif" in params:
                return httpx.Response(403, text="No authorized supplies")
            return httpx.Response(404, text="No supplies")

        supply = next((supply for supply in supplies if supply.cups == params["cups"]), None)
        if supply is None:
            return httpx.Response(400, text="No se encuentra autorizado el cups introducido")
        if endpoint == "get-contract-detail-v2":
            return build_envelope("contract", [supply.build_contract_row()])

        query_key = f"{endpoint} {sorted(params.items())}"
        if is_unexpired(self.query_expiries.get(query_key)):
            return httpx.Response(429, text="Consulta ya realizada en las últimas 24 horas. ")
        self.query_expiries[query_key] = timezone.now() + DAY
        return serve_readings(supply, endpoint, params)


def serve_readings(supply: FakeSupply, endpoint: str, params: httpx.QueryParams) -> httpx.Response:
    today = timezone.localdate()
    months = {f"{month:%Y/%m}": month for month in list_served_months(today)}
    first, last = months.get(params["startDate"]), months.get(params["endDate"])
    if first is None or last is None or first > last:
        return httpx.Response(400, text="Fechas incorrectas")
    if first < supply.contract_start < add_months(last, 1):
        return httpx.Response(500)

    # Readings arrive two days late.
    days = DateRange(max(first, supply.contract_start), min(add_months(last, 1), today - DAY))
    has_distributor = params["distributorCode"] == DISTRIBUTOR_CODE
    hours = supply.list_hours(*days.get_instants(supply.zone.time_zone)) if has_distributor else []
    if endpoint == "get-max-power-v2":
        return build_envelope("maxPower", supply.build_demand_rows(hours))
    return build_envelope("timeCurve", [supply.build_hour_row(hour) for hour in hours])


def list_served_months(today: date) -> list[date]:
    return [add_months(today, -index) for index in range(24)]


def is_unexpired(expiry: datetime | None) -> bool:
    return expiry is not None and timezone.now() < expiry


def build_envelope(key: str, rows: list[Row]) -> httpx.Response:
    return build_json({key: rows, "distributorError": []})


def build_json(body: Any) -> httpx.Response:
    """Datadis labels its JSON as text/plain."""
    return httpx.Response(200, text=json.dumps(body))
