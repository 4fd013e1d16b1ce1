from django.core import mail

from tarifaro.accounts.email_codes import send_email_code
from tarifaro.core.models import StoredResponse
from tests.factories import NOW, SupplyFactory

HEADERS = {"Idempotency-Key": "5b1f0d0e-3c55-4f0b-9f51-0c8f3a7f6a10"}
CREDENTIALS = {"email": "casa@example.com", "code": "654321"}


def test_retry_does_not_repeat_the_side_effect(anonymous_client):
    for _ in range(2):
        anonymous_client.post("/auth/email-codes", CREDENTIALS, headers=HEADERS)

    assert len(mail.outbox) == 1


def test_retried_sign_in_returns_the_first_tokens(anonymous_client):
    send_email_code(**CREDENTIALS, locale="es", now=NOW)
    first = anonymous_client.post("/auth/sessions", CREDENTIALS, headers=HEADERS)

    retry = anonymous_client.post("/auth/sessions", CREDENTIALS, headers=HEADERS)

    assert retry.json()["access_token"] == first.json()["access_token"]


def test_stored_response_is_encrypted(anonymous_client):
    send_email_code(**CREDENTIALS, locale="es", now=NOW)

    anonymous_client.post("/auth/sessions", CREDENTIALS, headers=HEADERS)

    assert b"access_token" not in bytes(StoredResponse.objects.get().encrypted_body)


def test_request_runs_again_after_a_401(anonymous_client, client, user):
    path = f"/supplies/{SupplyFactory(user=user).id}"
    anonymous_client.delete(path, headers=HEADERS)

    assert client.delete(path, headers=HEADERS).status_code == 204
