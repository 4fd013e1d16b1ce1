from django.urls import path

from tarifaro.alerts import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("alerts/read-all", views.ReadAllAlertsView.as_view()),
    path("alerts/<uuid:alert_id>/read", views.ReadAlertView.as_view()),
]
