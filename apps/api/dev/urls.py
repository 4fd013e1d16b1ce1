from django.urls import include, path

from dev.logins import TestLoginEmailCodeView

urlpatterns = [
    path("auth/email-codes", TestLoginEmailCodeView.as_view()),
    path("fakes/", include("dev.wiring.bills")),
    path("fakes/", include("dev.wiring.meters")),
    path("fakes/", include("dev.wiring.alerts")),
    path("fakes/", include("dev.wiring.solar")),
    path("fakes/", include("dev.wiring.stations")),
    path("fakes/", include("dev.wiring.academy")),
    path("", include("config.urls")),
]
