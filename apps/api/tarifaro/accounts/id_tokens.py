"""Verifies the OpenID Connect ID tokens of Google and Apple."""

from dataclasses import dataclass
from functools import cache
from typing import Any, Literal

import jwt
from django.conf import settings

from tarifaro.accounts.models import IdentityProvider
from tarifaro.core.errors import ApplicationError, UnavailableError

ISSUERS: dict[str, list[str]] = {
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
    IdentityProvider.APPLE: ["https://appleid.apple.com"],
}
CLOCK_SKEW_SECONDS = 30
JWKS_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class ProviderClient:
    provider: IdentityProvider
    platform: Literal["ios", "android"]
    client_id: str


@dataclass(frozen=True)
class ProviderAccount:
    auth_subject: str
    verified_email: str | None


class InvalidIdTokenError(ApplicationError):
    def __init__(self, reason: str) -> None:
        super().__init__("id_token_invalid", f"id_token is refused: {reason}")


def list_provider_clients() -> list[ProviderClient]:
    clients = [
        ProviderClient(IdentityProvider.GOOGLE, "android", settings.GOOGLE_ANDROID_CLIENT_ID),
        ProviderClient(IdentityProvider.GOOGLE, "ios", settings.GOOGLE_IOS_CLIENT_ID),
        ProviderClient(IdentityProvider.APPLE, "ios", settings.APPLE_CLIENT_ID),
    ]
    return [client for client in clients if client.client_id]


def verify_id_token(provider: str, id_token: str, nonce: str) -> ProviderAccount:
    audiences = [
        client.client_id for client in list_provider_clients() if client.provider == provider
    ]
    if not audiences:
        raise InvalidIdTokenError(f"provider {provider} is not configured.")
    try:
        claims = jwt.decode(
            id_token,
            fetch_signing_key(provider, jwt.get_unverified_header(id_token).get("kid", "")),
            algorithms=["RS256"],
            audience=audiences,
            issuer=ISSUERS[provider],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWTError as error:
        raise InvalidIdTokenError(f"{type(error).__name__}.") from error
    if claims["nonce"] != nonce:
        raise InvalidIdTokenError("its nonce claim differs from nonce.")
    return ProviderAccount(claims["sub"], get_verified_email(provider, claims))


def fetch_signing_key(provider: str, key_id: str) -> jwt.PyJWK:
    try:
        return get_jwks_client(settings.JWKS_URLS[provider]).get_signing_key(key_id)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        message = f"The JWKS of provider {provider} is unreachable or malformed."
        raise UnavailableError("provider_unavailable", message) from error


@cache
def get_jwks_client(url: str) -> jwt.PyJWKClient:
    """The client keeps the keys for five minutes, and reloads them on an unknown key id."""
    return jwt.PyJWKClient(url, timeout=JWKS_TIMEOUT_SECONDS)


def get_verified_email(provider: str, claims: dict[str, Any]) -> str | None:
    email = claims.get("email", "").lower()
    # Apple sends either a boolean or a string.
    if not email or claims.get("email_verified") not in (True, "true"):
        return None
    # Google verified any other address only once, and it may have changed owner since.
    is_google_mailbox = email.endswith("@gmail.com") or "hd" in claims
    if provider == IdentityProvider.GOOGLE and not is_google_mailbox:
        return None
    return email
