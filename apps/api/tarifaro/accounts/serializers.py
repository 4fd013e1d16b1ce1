from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from tarifaro.accounts.id_tokens import ProviderClient
from tarifaro.accounts.models import IdentityProvider, Locale, SocialIdentity, User
from tarifaro.accounts.sessions import TokenPair
from tarifaro.accounts.sign_in import IssuedNonce, TwoFactorChallenge
from tarifaro.accounts.two_factor import AuthenticatorKey, RecoveryCodes
from tarifaro.core.serializers import ResultSerializer


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class LocaleSerializer(serializers.Serializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.SPANISH.value)


class EmailCodeSerializer(LocaleSerializer):
    email = LowerCaseEmailField(max_length=254)


class EmailSignInSerializer(EmailCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class SocialSignInSerializer(LocaleSerializer):
    provider = serializers.ChoiceField(IdentityProvider.choices)
    id_token = serializers.CharField(max_length=8000)
    nonce = serializers.CharField(max_length=100)


class TwoFactorCodeSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)


class TwoFactorSignInSerializer(TwoFactorCodeSerializer):
    challenge_token = serializers.CharField(max_length=100)


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(ResultSerializer):
    class Meta:
        dataclass = TokenPair


class TwoFactorChallengeSerializer(ResultSerializer):
    class Meta:
        dataclass = TwoFactorChallenge


SIGN_IN_RESULT = PolymorphicProxySerializer(
    component_name="SignInResult",
    serializers=[TokenPairSerializer, TwoFactorChallengeSerializer],
    resource_type_field_name=None,
)


class ProviderClientSerializer(ResultSerializer):
    class Meta:
        dataclass = ProviderClient


class IssuedNonceSerializer(ResultSerializer):
    class Meta:
        dataclass = IssuedNonce


class AuthenticatorKeySerializer(ResultSerializer):
    class Meta:
        dataclass = AuthenticatorKey


class RecoveryCodesSerializer(ResultSerializer):
    class Meta:
        dataclass = RecoveryCodes


class SocialIdentitySerializer(serializers.ModelSerializer):
    class Meta:
        model = SocialIdentity
        fields = ["provider", "auth_subject"]


class AccountSerializer(serializers.ModelSerializer):
    social_identities = SocialIdentitySerializer(many=True)
    recovery_code_count = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "locale",
            "alert_threshold_eur",
            "two_factor",
            "recovery_code_count",
            "social_identities",
            "created_at",
        ]
        read_only_fields = fields

    def get_recovery_code_count(self, user: User) -> int:
        return len(user.authenticator.recovery_code_hashes) if user.two_factor else 0


class AccountUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["locale", "alert_threshold_eur"]
