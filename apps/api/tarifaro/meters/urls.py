from django.urls import path

from tarifaro.meters import views

urlpatterns = [
    path("supplies/<uuid:supply_id>/meter", views.MeterView.as_view()),
    path("supplies/<uuid:supply_id>/meter/links", views.MeterLinkView.as_view()),
    path("supplies/<uuid:supply_id>/meter/syncs", views.MeterSyncView.as_view()),
]
