from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

GetResponse = Callable[[HttpRequest], HttpResponseBase]


def forbid_caching(get_response: GetResponse) -> GetResponse:
    """Default to `no-store`, because a phone's HTTP cache outlives sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
