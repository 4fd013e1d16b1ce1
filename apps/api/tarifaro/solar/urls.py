from django.urls import path

from tarifaro.solar.design import views as design_views
from tarifaro.solar.live import views as live_views

urlpatterns = [
    path("solar-links", live_views.SolarLinkListView.as_view()),
    path("solar-links/<uuid:link_id>", live_views.SolarLinkDetailView.as_view()),
    path("supplies/<uuid:supply_id>/solar-live", live_views.SolarLiveView.as_view()),
    path("supplies/<uuid:supply_id>/solar-simulations", design_views.SimulationView.as_view()),
    path("supplies/<uuid:supply_id>/solar-designs", design_views.DesignListView.as_view()),
    path("solar-designs/<uuid:design_id>", design_views.DesignDetailView.as_view()),
]
