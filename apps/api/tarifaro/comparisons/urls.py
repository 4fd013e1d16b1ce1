from django.urls import path

from tarifaro.comparisons import views
from tarifaro.comparisons.power.views import PowerAdviceView, PowerOptionsView
from tarifaro.comparisons.reports.views import ConsumptionDayView, ConsumptionView

urlpatterns = [
    path("comparisons", views.ComparisonView.as_view()),
    path("summary", views.HomeSummaryView.as_view()),
    path("supplies/<uuid:supply_id>/offers/<uuid:tariff_id>", views.OfferBreakdownView.as_view()),
    path("consumption", ConsumptionView.as_view()),
    path("consumption/hours", ConsumptionDayView.as_view()),
    path("supplies/<uuid:supply_id>/power", PowerAdviceView.as_view()),
    path("supplies/<uuid:supply_id>/power/options", PowerOptionsView.as_view()),
]
