from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from tarifaro.accounts import email_codes, serializers, services, sessions
from tarifaro.accounts.authentication import get_user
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

    @extend_schema(
        request=serializers.EmailSignInSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Sign in with an emailed code. The first sign-in creates the account."""
        data = validate_input(serializers.EmailSignInSerializer, request.data)
        return Response(services.sign_in_with_email(**data, now=timezone.now()))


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


class AccountView(APIView):
    @extend_schema(responses=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.AccountSerializer(get_user(request)).data)

    @extend_schema(
        request=serializers.AccountUpdateSerializer, responses=serializers.AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.AccountUpdateSerializer, request.data, partial=True)
        user = services.update_account(get_user(request), changes)
        return Response(serializers.AccountSerializer(user).data)
