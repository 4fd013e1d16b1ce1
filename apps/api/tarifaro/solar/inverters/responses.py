"""What the clients share: sending a request, and reading values and failures from its body."""

import math
import ssl
from collections.abc import Iterable, Mapping
from enum import StrEnum
from functools import cache
from typing import Any

import httpx

from tarifaro.core.errors import ApplicationError
from tarifaro.solar.inverters.protocol import InverterAuthError, InverterUnreachableError

TIMEOUT_SECONDS = 10
WATTS_PER_KW = 1000


class Failure(StrEnum):
    """The values are the API's error codes."""

    CREDENTIALS = "inverter_credentials_refused"
    PERMISSION = "inverter_permission_denied"
    SERIAL_NUMBER = "inverter_serial_unknown"
    PLANT = "inverter_plant_unknown"
    RATE_LIMIT = "inverter_rate_limited"
    UNREACHABLE = "inverter_unreachable"


def build_error(failure: Failure, message: str) -> ApplicationError:
    if failure in (Failure.RATE_LIMIT, Failure.UNREACHABLE):
        return InverterUnreachableError(failure.value, message)
    return InverterAuthError(failure.value, message)


def post_json(url: str, body: dict[str, Any], headers: dict[str, str]) -> httpx.Response:
    # The makers report failures in the body, so callers ignore the HTTP status.
    return httpx.post(
        url, json=body, headers=headers, timeout=TIMEOUT_SECONDS, verify=get_ssl_context()
    )


@cache
def get_ssl_context() -> ssl.SSLContext:
    """httpx would otherwise load the CA certificates for every request."""
    return httpx.create_ssl_context()


def read_number(values: Mapping[str, Any], name: str, scale: float = 1) -> float | None:
    """Return `values[name] * scale`, or None if it is absent or not a finite number."""
    try:
        number = float(values[name]) * scale
    except (KeyError, TypeError, ValueError):
        return None
    # Adding 0.0 turns -0.0 into 0.0.
    return round(number, 1) + 0.0 if math.isfinite(number) else None


def read_percent(values: Mapping[str, Any], name: str) -> float | None:
    percent = read_number(values, name)
    return percent if percent is not None and 0 <= percent <= 100 else None


def sum_if_known(values: Iterable[float | None]) -> float | None:
    """Return None if `values` is empty or has an unknown, because a partial sum would be wrong."""
    terms = list(values)
    return None if not terms or None in terms else float(sum(filter(None, terms)))


def calculate_load_w(inverter_output_w: float | None, grid_w: float | None) -> float | None:
    load_w = sum_if_known([inverter_output_w, grid_w])
    # A negative load means that the two values are from different instants or generators.
    return load_w if load_w is not None and load_w >= 0 else None
