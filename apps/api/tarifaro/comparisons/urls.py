from django.urls import path

from tarifaro.comparisons import views

urlpatterns = [
    path("comparisons", views.ComparisonView.as_view()),
    path("summary", views.HomeSummaryView.as_view()),
    path("supplies/<uuid:supply_id>/offers/<uuid:tariff_id>", views.OfferBreakdownView.as_view()),
]
