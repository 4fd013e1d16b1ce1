from django.urls import path

from tarifaro.solar.consumers import SolarLiveConsumer

websocket_urlpatterns = [
    path("supplies/<uuid:supply_id>/solar-live", SolarLiveConsumer.as_asgi()),
]
