"""Downloads the station inventory and daily values from AEMET OpenData."""

import json
import time
from datetime import UTC, date, datetime, timedelta

import httpx
import jwt
from django.conf import settings

from tarifaro.consumption.ranges import DAY
from tarifaro.core.downloads import DOWNLOAD_ERRORS, describe_download_error
from tarifaro.core.errors import ApplicationError
from tarifaro.weather.services import import_weather_file

INVENTORY_PATH = "/valores/climatologicos/inventarioestaciones/todasestaciones"
DAILY_PATH = (
    "/valores/climatologicos/diarios/datos"
    "/fechaini/{first_day}T00:00:00UTC/fechafin/{last_day}T23:59:59UTC/todasestaciones"
)
MAX_DAYS_PER_REQUEST = 14
TIMEOUT_SECONDS = 60
THROTTLE_DELAY_SECONDS = 60


def is_aemet_configured() -> bool:
    return bool(settings.AEMET_URL and settings.AEMET_API_KEY)


def download_weather(start: date, end: date) -> list[str]:
    """Import the inventory and the days in [start, end). Return a message per failed request."""
    paths = [INVENTORY_PATH]
    for offset in range(0, (end - start).days, MAX_DAYS_PER_REQUEST):
        first_day = start + timedelta(days=offset)
        last_day = min(first_day + timedelta(days=MAX_DAYS_PER_REQUEST), end) - DAY
        paths.append(DAILY_PATH.format(first_day=first_day, last_day=last_day))

    failures = []
    with httpx.Client(base_url=settings.AEMET_URL, timeout=TIMEOUT_SECONDS) as client:
        for path in paths:
            try:
                if content := download_file(client, path):
                    import_weather_file(content)
            except DOWNLOAD_ERRORS as error:
                failures.append(f"{path}: {describe_download_error(error)}")
    return failures


def download_file(client: httpx.Client, path: str) -> bytes | None:
    """Return None if AEMET has no data for `path`."""
    status, data_url = request_data_url(client, path)
    if status == httpx.codes.TOO_MANY_REQUESTS:
        time.sleep(THROTTLE_DELAY_SECONDS)
        status, data_url = request_data_url(client, path)
    if status == httpx.codes.NOT_FOUND:
        return None
    if status == httpx.codes.UNAUTHORIZED:
        raise ApplicationError("weather_status", "AEMET refused AEMET_API_KEY.")
    if status != httpx.codes.OK or data_url.host != client.base_url.host:
        raise ApplicationError("weather_status", f"Status {status} with data URL '{data_url}'.")
    return client.get(data_url).raise_for_status().content


def request_data_url(client: httpx.Client, path: str) -> tuple[int, httpx.URL]:
    """AEMET reports an error as the HTTP status, or as `estado` in a response with status 200."""
    response = client.get(path, headers={"api_key": settings.AEMET_API_KEY})
    if not response.is_success:
        return response.status_code, httpx.URL()
    try:
        # Only the ASCII fields are read, and `descripcion` may not be UTF-8.
        envelope = json.loads(response.content.decode(errors="replace"))
        return envelope["estado"], httpx.URL(envelope.get("datos", ""))
    except (httpx.InvalidURL, KeyError, TypeError, ValueError) as error:
        raise ApplicationError("weather_status", f"Invalid envelope: {error!r}.") from error


def get_key_expiry() -> datetime | None:
    """Read the `exp` claim of AEMET_API_KEY. Older keys have none."""
    try:
        claims = jwt.decode(settings.AEMET_API_KEY, options={"verify_signature": False})
    except jwt.DecodeError:
        return None
    return datetime.fromtimestamp(claims["exp"], UTC) if "exp" in claims else None
