"""A chat page that posts each message to the real webhook, as Telegram would."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_chat(request: HttpRequest) -> HttpResponse:
    return render(request, "fake_telegram.html", {"secret": settings.TELEGRAM_WEBHOOK_SECRET})
