from django.urls import path

from tarifaro.core import views

urlpatterns = [
    path("ping", views.PingView.as_view()),
    path("health", views.HealthView.as_view()),
]
