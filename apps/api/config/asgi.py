import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The consumers import models, so Django is set up first.
http_application = get_asgi_application()

from tarifaro.alerts import routing as alerts  # noqa: E402
from tarifaro.core.body_limit import BodyLimitMiddleware  # noqa: E402
from tarifaro.solar import routing as solar  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": URLRouter([*alerts.websocket_urlpatterns, *solar.websocket_urlpatterns]),
    }
)
