from django.urls import path

from tarifaro.accounts import views

urlpatterns = [
    path("auth/email-codes", views.EmailCodeView.as_view()),
    path("auth/sessions", views.SessionView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
