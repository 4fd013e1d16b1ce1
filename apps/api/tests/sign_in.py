"""Signs in through the API, as the app does."""

import re
from datetime import timedelta

import pyotp
from django.core import mail
from django.utils import timezone

from dev.fakes.id_provider import sign_id_token
from tests.factories import create_client

CLIENT_IDS = {"google": "fake-google-ios-client", "apple": "fake-apple-client"}


def read_last_code():
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def sign_in_with_email(email):
    client = create_client(None)
    client.post("/auth/email-codes", {"email": email})
    return client.post("/auth/sessions", {"email": email, "code": read_last_code()})


def build_social_request(provider="google", **claims):
    nonce = create_client(None).post("/auth/nonces").json()["nonce"]
    defaults = {"aud": CLIENT_IDS[provider], "nonce": nonce, "sub": "1", "email": "casa@gmail.com"}
    id_token = sign_id_token(provider, **defaults | claims)
    return {"provider": provider, "id_token": id_token, "nonce": nonce}


def post_social_request(body):
    return create_client(None).post("/auth/social-sessions", body)


def sign_in_with_provider(provider="google", **claims):
    return post_social_request(build_social_request(provider, **claims))


def create_session_client(sign_in_response):
    client = create_client(None)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {sign_in_response.json()['access_token']}")
    return client


def generate_totp_code(secret, step_offset=0):
    return pyotp.TOTP(secret).at(timezone.now() + timedelta(seconds=30 * step_offset))
