from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import Token

from tarifaro.accounts.models import User


class BearerAuthentication(JWTAuthentication):
    """Accepts an access token only while its session exists."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return super().get_validated_token(raw_token)
        except InvalidToken as error:
            raise AuthenticationFailed("The access token is invalid or expired.") from error

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        user = User.objects.filter(
            sessions__id=validated_token["session_id"], deletion_requested_at=None
        ).first()
        if user is None:
            raise AuthenticationFailed("The session is revoked.", "session_expired")
        return user


class BearerScheme(SimpleJWTScheme):
    """Registers BearerAuthentication with drf-spectacular."""

    target_class = "tarifaro.accounts.authentication.BearerAuthentication"


def get_user(request: Request) -> User:
    """Narrow `request.user` in a view that requires a token."""
    assert isinstance(request.user, User)
    return request.user
