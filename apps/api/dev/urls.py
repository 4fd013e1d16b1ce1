from django.urls import include, path

from dev.fakes.telegram import render_chat
from dev.logins import TestLoginEmailCodeView

urlpatterns = [
    path("auth/email-codes", TestLoginEmailCodeView.as_view()),
    path("fakes/datadis/", include("dev.fakes.datadis.urls")),
    path("fakes/id-provider/", include("dev.fakes.id_provider")),
    path("fakes/telegram", render_chat),
    path("fakes/", include("dev.fakes.inverters")),
    path("", include("config.urls")),
]
