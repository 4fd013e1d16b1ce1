from django.urls import path

from tarifaro.alerts.consumers import AlertConsumer

websocket_urlpatterns = [
    path("alerts/live", AlertConsumer.as_asgi()),
]
