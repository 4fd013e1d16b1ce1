"""Runs a request at most once per Idempotency-Key, so a client can retry any write."""

import base64
from collections.abc import Callable

from cryptography.fernet import Fernet
from django.db import OperationalError, transaction
from django.http import HttpRequest, HttpResponse
from django.utils.crypto import salted_hmac

from tarifaro.core.error_handler import render_exception
from tarifaro.core.models import StoredResponse

# The outcome of these can change without a change to the request.
TRANSIENT_STATUS_CODES = {401, 429}


class IdempotencyMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        key = request.headers.get("Idempotency-Key")
        if not key or request.method not in ("POST", "DELETE"):
            return self.get_response(request)
        try:
            return self.respond_once(request, f"{request.method} {request.path} {key}")
        except OperationalError as error:
            return render_exception(request, error)

    @transaction.atomic
    def respond_once(self, request: HttpRequest, key: str) -> HttpResponse:
        # A body can hold tokens, so it is encrypted with a key that only the client keeps.
        cipher = Fernet(base64.urlsafe_b64encode(derive_key("encryption", key)))
        # A concurrent retry blocks on this insert until the first request commits.
        stored, is_new = StoredResponse.objects.get_or_create(
            key_hash=derive_key("lookup", key).hex()
        )
        if not is_new:
            body = cipher.decrypt(bytes(stored.encrypted_body))
            return HttpResponse(body, status=stored.status_code, content_type="application/json")

        response = self.get_response(request)
        if response.status_code >= 500:
            transaction.set_rollback(True)
        elif response.status_code in TRANSIENT_STATUS_CODES or response.streaming:
            stored.delete()
        else:
            stored.status_code = response.status_code
            stored.encrypted_body = cipher.encrypt(response.content)
            stored.save()
        return response


def derive_key(purpose: str, key: str) -> bytes:
    return salted_hmac(f"idempotency.{purpose}", key, algorithm="sha256").digest()
