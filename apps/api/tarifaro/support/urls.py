from django.urls import path

from tarifaro.support import views
from tarifaro.support.telegram import TelegramWebhookView

urlpatterns = [
    path("faq", views.FaqView.as_view()),
    path("tickets", views.TicketListView.as_view()),
    path("assistant", views.AssistantLinkView.as_view()),
    path("assistant/webhook", TelegramWebhookView.as_view()),
]
