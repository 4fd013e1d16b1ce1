from rest_framework import serializers

from tarifaro.accounts.models import Locale, User
from tarifaro.accounts.sessions import TokenPair
from tarifaro.core.serializers import ResultSerializer


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class EmailCodeSerializer(serializers.Serializer):
    email = LowerCaseEmailField(max_length=254)
    locale = serializers.ChoiceField(Locale.choices, default=Locale.SPANISH.value)


class EmailSignInSerializer(serializers.Serializer):
    email = LowerCaseEmailField(max_length=254)
    code = serializers.RegexField(r"^[0-9]{6}$")


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(ResultSerializer):
    class Meta:
        dataclass = TokenPair


class AccountSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["id", "email", "locale", "created_at"]
        read_only_fields = fields


class AccountUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["locale"]
