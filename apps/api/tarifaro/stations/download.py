"""Downloads a publisher's file to a temporary file and imports it."""

import logging
from collections.abc import Callable
from tempfile import TemporaryFile
from typing import IO

import httpx

from tarifaro.core.downloads import DOWNLOAD_ERRORS, describe_download_error
from tarifaro.core.errors import ApplicationError
from tarifaro.stations.importing import ImportReport, import_charger_file, import_fuel_file

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 60
MAX_FILE_SIZE_BYTES = 500_000_000


def download_fuel_file(url: str) -> None:
    # The ministry's server is reported to offer only RSA key exchange, which Python's default
    # cipher list excludes. The certificate is still verified.
    context = httpx.create_ssl_context()
    context.set_ciphers("DEFAULT:@SECLEVEL=1")
    with httpx.Client(verify=context, headers={"Accept": "application/json"}) as client:
        import_from_url(client, url, import_fuel_file)


def download_charger_file(url: str) -> None:
    with httpx.Client() as client:
        import_from_url(client, url, import_charger_file)


def import_from_url(
    client: httpx.Client, url: str, import_file: Callable[[IO[bytes]], ImportReport]
) -> None:
    """Log the outcome. A failure keeps the stored stations until the next run."""
    try:
        with TemporaryFile() as file:
            download_to_file(client, url, file)
            logger.info("%s: %s", url, import_file(file))
    except DOWNLOAD_ERRORS as error:
        logger.error("Station download from %s failed: %s", url, describe_download_error(error))


def download_to_file(client: httpx.Client, url: str, file: IO[bytes]) -> None:
    with client.stream("GET", url, timeout=TIMEOUT_SECONDS, follow_redirects=True) as response:
        for chunk in response.raise_for_status().iter_bytes():
            file.write(chunk)
            if file.tell() > MAX_FILE_SIZE_BYTES:
                message = f"The response exceeds {MAX_FILE_SIZE_BYTES} bytes."
                raise ApplicationError("file_too_large", message)
    file.seek(0)
