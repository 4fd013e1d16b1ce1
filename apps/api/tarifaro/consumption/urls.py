from django.urls import path

from tarifaro.consumption import views

urlpatterns = [
    path("consumption/imports", views.ConsumptionImportView.as_view()),
]
