from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts import serializers, services, two_factor
from tarifaro.accounts.authentication import get_user
from tarifaro.core.validation import validate_input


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


class TwoFactorSetupView(APIView):
    @extend_schema(request=None, responses=serializers.AuthenticatorKeySerializer)
    def post(self, request: Request) -> Response:
        """Generate the key for an authenticator app. Two-step verification stays off."""
        return Response(two_factor.generate_key(get_user(request)))


class TwoFactorEnableView(APIView):
    @extend_schema(
        request=serializers.TwoFactorCodeSerializer, responses=serializers.RecoveryCodesSerializer
    )
    def post(self, request: Request) -> Response:
        """Confirm the key with a code. The recovery codes are returned only this once."""
        data = validate_input(serializers.TwoFactorCodeSerializer, request.data)
        return Response(
            two_factor.enable_two_factor(get_user(request), data["code"], timezone.now())
        )


class TwoFactorDisableView(APIView):
    @extend_schema(request=serializers.TwoFactorCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Turn two-step verification off with an authenticator code or a recovery code."""
        data = validate_input(serializers.TwoFactorCodeSerializer, request.data)
        two_factor.disable_two_factor(get_user(request), data["code"], timezone.now())
        return Response(status=204)
