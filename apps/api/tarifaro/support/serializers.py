from rest_framework import serializers

from tarifaro.accounts.serializers import LocaleSerializer
from tarifaro.core.serializers import ResultSerializer
from tarifaro.support.faq import FaqAnswer
from tarifaro.support.models import SupportTicket


class FaqQuerySerializer(LocaleSerializer):
    q = serializers.CharField(max_length=200, allow_blank=True, default="")


class FaqAnswerSerializer(ResultSerializer):
    class Meta:
        dataclass = FaqAnswer


class SupportTicketSerializer(serializers.ModelSerializer):
    class Meta:
        model = SupportTicket
        fields = ["id", "subject", "body", "status", "answer", "created_at", "answered_at"]
        read_only_fields = ["status", "answer", "created_at"]


class AssistantLinkSerializer(serializers.Serializer):
    url = serializers.URLField(allow_null=True)
