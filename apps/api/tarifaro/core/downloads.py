"""The failures of a download from a publisher, and a description that is safe to log."""

import httpx

from tarifaro.core.errors import ApplicationError

DOWNLOAD_ERRORS = (httpx.HTTPError, ApplicationError)


def describe_download_error(error: Exception) -> str:
    """Omit the text of an httpx error, which can quote a header that holds an API key."""
    if isinstance(error, ApplicationError):
        return str(error)
    if isinstance(error, httpx.HTTPStatusError):
        return f"The response has status {error.response.status_code}."
    return f"The request raised {type(error).__name__}."
