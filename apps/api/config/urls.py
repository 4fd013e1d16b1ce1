from django.contrib import admin
from django.urls import include, path

admin.site.site_header = admin.site.site_title = "Tarifaro"

handler404 = "tarifaro.core.error_handler.render_exception"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("tarifaro.core.urls")),
    path("", include("tarifaro.accounts.urls")),
    path("", include("tarifaro.tariffs.urls")),
    path("", include("tarifaro.supplies.urls")),
    path("", include("tarifaro.consumption.urls")),
    path("", include("tarifaro.meters.urls")),
    path("", include("tarifaro.bills.urls")),
    path("", include("tarifaro.comparisons.urls")),
    path("", include("tarifaro.alerts.urls")),
    path("", include("tarifaro.solar.urls")),
    path("", include("tarifaro.stations.urls")),
    path("", include("tarifaro.weather.urls")),
    path("", include("tarifaro.academy.urls")),
    path("", include("tarifaro.support.urls")),
    path("", include("tarifaro.privacy.urls")),
]
