from django.urls import path

from tarifaro.stations import views

urlpatterns = [
    path("stations", views.StationAreaView.as_view()),
    path("stations/<slug:kind>/<slug:external_id>", views.StationDetailView.as_view()),
    path("saved-places", views.SavedPlaceListView.as_view()),
    path("saved-places/<slug:kind>/<slug:external_id>", views.SavedPlaceDetailView.as_view()),
]
