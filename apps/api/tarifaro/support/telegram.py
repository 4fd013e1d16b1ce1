"""The webhook of the Telegram Bot API."""

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.core.views import PublicView
from tarifaro.support.assistant import build_reply

MAX_TEXT_LENGTH = 4096


class HasWebhookSecret(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        expected = settings.TELEGRAM_WEBHOOK_SECRET
        received = request.headers.get("X-Telegram-Bot-Api-Secret-Token", "")
        return bool(expected) and constant_time_compare(received, expected)


class ChatSerializer(serializers.Serializer):
    id = serializers.IntegerField(min_value=-(2**63), max_value=2**63 - 1)


class SenderSerializer(serializers.Serializer):
    language_code = serializers.CharField(required=False, allow_blank=True)


class MessageSerializer(serializers.Serializer):
    chat = ChatSerializer()
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)

    def get_fields(self) -> dict[str, serializers.Field]:
        # `from` is a Python keyword.
        return {**super().get_fields(), "from": SenderSerializer(default=dict)}


class UpdateSerializer(serializers.Serializer):
    message = MessageSerializer()


class TelegramWebhookView(PublicView):
    permission_classes = [HasWebhookSecret]

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        update = UpdateSerializer(data=request.data)
        if not update.is_valid():
            # Not a text message. Telegram would redeliver the update after an error status.
            return Response({})
        message = update.validated_data["message"]
        language_code = message["from"].get("language_code", "")
        text = build_reply(message["text"], language_code, timezone.now())
        return Response({"method": "sendMessage", "chat_id": message["chat"]["id"], "text": text})
