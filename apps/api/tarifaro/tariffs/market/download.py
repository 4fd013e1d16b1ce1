"""Downloads price files from the publishers whose URL the operator has set."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, timedelta

import httpx
from django.conf import settings

from tarifaro.core.downloads import DOWNLOAD_ERRORS, describe_download_error
from tarifaro.tariffs.market.parsing import SURPLUS_INDICATOR_ID
from tarifaro.tariffs.market.services import import_price_file

TIMEOUT_SECONDS = 30
OMIE_REVISIONS = (2, 1)

Downloader = Callable[[httpx.Client, date], bytes | None]


@dataclass
class DownloadReport:
    file_count: int = 0
    failures: list[str] = field(default_factory=list)


def download_prices(start: date, end: date) -> DownloadReport:
    """Import the days in [start, end). A failed file keeps its stored prices and stops no other."""
    report = DownloadReport()
    with httpx.Client(timeout=TIMEOUT_SECONDS) as client:
        for day in (start + timedelta(days=index) for index in range((end - start).days)):
            for name, download_file in list_downloaders().items():
                try:
                    if content := download_file(client, day):
                        report.file_count += bool(import_price_file(content))
                except DOWNLOAD_ERRORS as error:
                    report.failures.append(f"{name} {day}: {describe_download_error(error)}")
    return report


def list_downloaders() -> dict[str, Downloader]:
    downloaders: dict[str, Downloader] = {}
    if settings.ESIOS_URL:
        downloaders["pvpc"] = download_pvpc
    if settings.ESIOS_URL and settings.ESIOS_TOKEN:
        downloaders["surplus"] = download_surplus
    if settings.OMIE_URL:
        downloaders["wholesale"] = download_wholesale
    return downloaders


def download_pvpc(client: httpx.Client, day: date) -> bytes:
    url = f"{settings.ESIOS_URL}/archives/70/download_json"
    return client.get(url, params={"locale": "es", "date": str(day)}).raise_for_status().content


def download_surplus(client: httpx.Client, day: date) -> bytes:
    response = client.get(
        f"{settings.ESIOS_URL}/indicators/{SURPLUS_INDICATOR_ID}",
        params={"start_date": f"{day}T00:00:00", "end_date": f"{day}T23:59:59"},
        headers={
            "x-api-key": settings.ESIOS_TOKEN,
            "Accept": "application/json; application/vnd.esios-api-v2+json",
        },
    )
    return response.raise_for_status().content


def download_wholesale(client: httpx.Client, day: date) -> bytes | None:
    """Return the highest published revision, or None if there is none yet."""
    for revision in OMIE_REVISIONS:
        params = {"parents": "marginalpdbc", "filename": f"marginalpdbc_{day:%Y%m%d}.{revision}"}
        response = client.get(f"{settings.OMIE_URL}/es/file-download", params=params)
        if response.status_code != httpx.codes.NOT_FOUND and response.raise_for_status().content:
            return response.content
    return None
