from dataclasses import dataclass
from datetime import datetime

from django.db import transaction
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from tarifaro.accounts.models import Session, User
from tarifaro.core.errors import ApplicationError


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


class SessionExpiredError(ApplicationError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("session_expired", "refresh_token is invalid, expired or revoked.")


def create_session(user: User, now: datetime) -> TokenPair:
    return issue_tokens(Session.objects.create(user=user, refreshed_at=now))


def refresh_session(refresh_token: str, now: datetime) -> TokenPair:
    """Rotate the tokens.

    A client that lost the response retries with the previous token, so that token stays valid
    until its successor is used. An older token indicates theft and revokes the session.
    """
    claims = decode_refresh_token(refresh_token)
    with transaction.atomic():
        session = Session.objects.select_for_update().filter(id=claims["session_id"]).first()
        if session and claims["rotation_count"] >= session.rotation_count - 1:
            session.rotation_count = claims["rotation_count"] + 1
            session.refreshed_at = now
            session.save()
            return issue_tokens(session)
    revoke_session(refresh_token)
    raise SessionExpiredError


def revoke_session(refresh_token: str) -> None:
    Session.objects.filter(id=decode_refresh_token(refresh_token)["session_id"]).delete()


def issue_tokens(session: Session) -> TokenPair:
    token = RefreshToken.for_user(session.user)
    token["session_id"] = str(session.id)
    token["rotation_count"] = session.rotation_count
    return TokenPair(access_token=str(token.access_token), refresh_token=str(token))


def decode_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]  # Mistyped upstream.
    except TokenError as error:
        raise SessionExpiredError from error
