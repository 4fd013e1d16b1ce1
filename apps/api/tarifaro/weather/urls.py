from django.urls import path

from tarifaro.weather import views

urlpatterns = [
    path("supplies/<uuid:supply_id>/weather", views.WeatherView.as_view()),
]
