"""Signs ID tokens in the format of Google and Apple, and serves the key that verifies them."""

import secrets
from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm

from dev.logins import DEMO_EMAIL
from tarifaro.accounts.id_tokens import ISSUERS

KEY_ID = secrets.token_hex(8)


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_key_set() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(get_private_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def sign_id_token(provider: str, **claims: Any) -> str:
    defaults = {
        "iss": ISSUERS[provider][0],
        "exp": timezone.now() + timedelta(minutes=10),
        "email_verified": True,
    }
    key = jwt.PyJWK(RSAAlgorithm.to_jwk(get_private_key(), as_dict=True), "RS256")
    return jwt.encode(defaults | claims, key, headers={"kid": KEY_ID})


def serve_key_set(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_key_set())


def serve_demo_token(request: HttpRequest) -> JsonResponse:
    id_token = sign_id_token(
        request.GET["provider"],
        aud=request.GET["client_id"],
        nonce=request.GET["nonce"],
        sub="demo",
        email=DEMO_EMAIL,
        hd=DEMO_EMAIL.partition("@")[2],
    )
    return JsonResponse({"id_token": id_token})


urlpatterns = [path("keys", serve_key_set), path("token", serve_demo_token)]
