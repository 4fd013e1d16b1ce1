import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import OperationalError as DatabaseUnavailableError
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.handler import ExceptionHandler, exception_handler
from kombu.exceptions import OperationalError as BrokerUnavailableError
from rest_framework.exceptions import APIException, ParseError
from rest_framework.response import Response

from tarifaro.core.errors import ApplicationError

logger = logging.getLogger(__name__)


class ServiceUnavailable(APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "The database or the task broker is unreachable."


class ErrorHandler(ExceptionHandler):
    """Renders application and infrastructure errors in the standard error shape."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, ApplicationError):
            api_exception = APIException(str(exc), exc.code)
            api_exception.status_code = exc.status_code
            return api_exception
        if isinstance(exc, DatabaseUnavailableError | BrokerUnavailableError):
            return ServiceUnavailable()
        if isinstance(exc, RequestDataTooBig | TooManyFieldsSent | TooManyFilesSent):
            return ParseError(str(exc))
        return super().convert_known_exceptions(exc)

    def format_exception(self, exc: APIException) -> dict[str, Any]:
        body = super().format_exception(exc)
        if isinstance(self.exc, ApplicationError):
            body["errors"][0]["params"] = self.exc.params
        return body

    def report_exception(self, exc: APIException, response: Response) -> None:
        if exc.status_code == ServiceUnavailable.status_code:
            logger.error("A dependency is unavailable: %r", self.exc)
        else:
            super().report_exception(exc, response)


def render_exception(request: HttpRequest, exception: Exception) -> JsonResponse:
    """Give the standard error shape to an exception raised outside a DRF view."""
    response = exception_handler(exception, {"view": None, "request": None})  # type: ignore[typeddict-item]
    assert response is not None
    return JsonResponse(response.data, status=response.status_code)
