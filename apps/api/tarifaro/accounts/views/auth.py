from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from tarifaro.accounts import email_codes, id_tokens, serializers, sessions, sign_in
from tarifaro.accounts.throttles import RecipientThrottle
from tarifaro.core.validation import validate_input
from tarifaro.core.views import PublicView


class EmailCodeView(PublicView):
    throttle_classes = [ScopedRateThrottle, RecipientThrottle]
    throttle_scope = "sign_in"

    @extend_schema(request=serializers.EmailCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a six-digit sign-in code."""
        data = validate_input(serializers.EmailCodeSerializer, request.data)
        email_codes.send_email_code(**data, code=email_codes.generate_code(), now=timezone.now())
        return Response(status=204)


class SessionView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(request=serializers.EmailSignInSerializer, responses=serializers.SIGN_IN_RESULT)
    def post(self, request: Request) -> Response:
        """Sign in with an emailed code. The first sign-in creates the account."""
        data = validate_input(serializers.EmailSignInSerializer, request.data)
        return Response(sign_in.sign_in_with_email(**data, now=timezone.now()))


class ProviderListView(PublicView):
    @extend_schema(responses=serializers.ProviderClientSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the social providers that are configured, for each platform."""
        return Response(id_tokens.list_provider_clients())


class NonceView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(request=None, responses=serializers.IssuedNonceSerializer)
    def post(self, request: Request) -> Response:
        """Issue the single-use nonce of a social sign-in."""
        return Response(sign_in.issue_nonce(timezone.now()))


class SocialSessionView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(request=serializers.SocialSignInSerializer, responses=serializers.SIGN_IN_RESULT)
    def post(self, request: Request) -> Response:
        """Sign in with a provider's ID token. The first sign-in creates or joins the account."""
        data = validate_input(serializers.SocialSignInSerializer, request.data)
        return Response(sign_in.sign_in_with_provider(**data, now=timezone.now()))


class TwoFactorSessionView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(
        request=serializers.TwoFactorSignInSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Answer a sign-in challenge with an authenticator code or a recovery code."""
        data = validate_input(serializers.TwoFactorSignInSerializer, request.data)
        return Response(sign_in.answer_challenge(**data, now=timezone.now()))


class RefreshView(PublicView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for a new token pair."""
        data = validate_input(serializers.RefreshTokenSerializer, request.data)
        return Response(sessions.refresh_session(data["refresh_token"], timezone.now()))


class SignOutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the session's access and refresh tokens."""
        data = validate_input(serializers.RefreshTokenSerializer, request.data)
        sessions.revoke_session(data["refresh_token"])
        return Response(status=204)
