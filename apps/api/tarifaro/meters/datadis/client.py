"""Calls the Datadis private API with the operator's account, on behalf of one holder."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from functools import partial
from typing import Any, NamedTuple, TypeVar
from zoneinfo import ZoneInfo

import httpx
from django.conf import settings
from django.utils import timezone

from tarifaro.consumption.readings import HourReading
from tarifaro.meters.datadis import parsing
from tarifaro.meters.datadis.errors import AuthorizationError, DatadisError, DatadisUnreachableError
from tarifaro.meters.datadis.hours import parse_hours
from tarifaro.meters.datadis.login import get_operator_nif, get_token
from tarifaro.meters.datadis.parsing import Authorization, Row, SupplyPoint

ResultT = TypeVar("ResultT")

TIMEOUT = httpx.Timeout(180, connect=10)
# Some responses are labelled gzip but are plain, hence `identity`.
HEADERS = {"Accept": "application/json", "Accept-Encoding": "identity", "User-Agent": "Tarifaro"}
AUTHORIZATION_MESSAGES = ("No authorized supplies", "No se encuentra autorizado")
ROWS_KEYS = {
    "get-supplies-v2": "supplies",
    "get-contract-detail-v2": "contract",
    "get-consumption-data-v2": "timeCurve",
    "get-max-power-v2": "maxPower",
}


class MonthSpan(NamedTuple):
    """Datadis includes both months."""

    first: date
    last: date


class DatadisClient:
    def __init__(self, http_client: httpx.Client, holder_nif: str) -> None:
        self.http_client = http_client
        self.holder_nif = holder_nif
        # Datadis rejects the account's own NIF as `authorizedNif`.
        is_operator = holder_nif == get_operator_nif()
        self.holder_params = {} if is_operator else {"authorizedNif": holder_nif}

    def list_authorizations(self) -> list[Authorization]:
        """List what the holder has granted to the operator, including inactive grants."""
        params = {"ownerNif": self.holder_nif}
        try:
            grants = self.fetch_rows("list-authorization", params, parsing.parse_authorizations)
        except AuthorizationError:
            return []
        parties = (self.holder_nif, get_operator_nif())
        return [grant for grant in grants if (grant.holder_nif, grant.requester_nif) == parties]

    def find_supply_point(self, cups: str) -> SupplyPoint | None:
        parse = partial(parsing.parse_supply_point, cups=cups)
        return self.fetch_rows("get-supplies-v2", self.holder_params, parse)

    def fetch_contracted_power(self, point: SupplyPoint) -> tuple[Decimal, Decimal] | None:
        parse = partial(parsing.parse_contracted_power, cups=point.cups)
        return self.fetch_rows("get-contract-detail-v2", self.build_params(point), parse)

    def fetch_hours(
        self, point: SupplyPoint, span: MonthSpan, time_zone: ZoneInfo
    ) -> list[HourReading]:
        params = self.build_params(point, span)
        params |= {"measurementType": "0", "pointType": str(point.point_type)}
        parse = partial(parse_hours, time_zone=time_zone)
        return self.fetch_rows("get-consumption-data-v2", params, parse)

    def fetch_maximum_demand(
        self, point: SupplyPoint, span: MonthSpan, month: date
    ) -> tuple[float | None, float | None]:
        parse = partial(parsing.parse_maximum_demand, month=month)
        return self.fetch_rows("get-max-power-v2", self.build_params(point, span), parse)

    def build_params(self, point: SupplyPoint, span: MonthSpan | None = None) -> dict[str, str]:
        params = {"cups": point.cups, "distributorCode": point.distributor_code}
        if span:
            params |= {"startDate": f"{span.first:%Y/%m}", "endDate": f"{span.last:%Y/%m}"}
        return params | self.holder_params

    def fetch_rows(
        self, endpoint: str, params: dict[str, str], parse: Callable[[list[Row]], ResultT]
    ) -> ResultT:
        token = get_token(self.http_client, timezone.now())
        response = self.send_request(endpoint, params, token)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            token = get_token(self.http_client, timezone.now(), rejected_token=token)
            response = self.send_request(endpoint, params, token)
        message = f"{endpoint} returned status {response.status_code}."
        if response.is_client_error and any(
            text in response.text for text in AUTHORIZATION_MESSAGES
        ):
            raise AuthorizationError(message)
        # 404 means no rows; an unknown path gets 403.
        if response.status_code == httpx.codes.NOT_FOUND:
            return parse([])
        if not response.is_success:
            raise DatadisError(message)
        try:
            body = response.json() if response.content else None
            return parse(extract_rows(body, endpoint, params.get("distributorCode")))
        except parsing.PARSING_ERRORS as error:
            raise DatadisError(f"Parsing {endpoint} raised {type(error).__name__}.") from None

    def send_request(self, endpoint: str, params: dict[str, str], token: str) -> httpx.Response:
        path, headers = f"/api-private/api/{endpoint}", {"Authorization": f"Bearer {token}"}
        try:
            return self.http_client.get(path, params=params, headers=headers)
        except httpx.HTTPError as error:
            raise DatadisUnreachableError(f"{endpoint} raised {type(error).__name__}.") from None


def extract_rows(body: Any, endpoint: str, distributor_code: str | None) -> list[Row]:
    """Read a v1 array or a v2 envelope. An empty `body` has no rows."""
    if not body or isinstance(body, list):
        return body or []
    rows = body.get(ROWS_KEYS[endpoint]) or []
    failed_codes = [failure["distributorCode"] for failure in body.get("distributorError") or []]
    if not rows and distributor_code in failed_codes:
        raise DatadisError(f"{endpoint} reported a failure of distributor {distributor_code}.")
    return rows


@contextmanager
def open_client(holder_nif: str) -> Iterator[DatadisClient]:
    with httpx.Client(base_url=settings.DATADIS_URL, headers=HEADERS, timeout=TIMEOUT) as client:
        yield DatadisClient(client, holder_nif)
