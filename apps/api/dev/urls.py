from django.urls import include, path

from dev.logins import TestLoginEmailCodeView

urlpatterns = [
    path("auth/email-codes", TestLoginEmailCodeView.as_view()),
    path("", include("config.urls")),
]
