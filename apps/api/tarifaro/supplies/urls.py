from django.urls import path

from tarifaro.supplies import views

urlpatterns = [
    path("supplies", views.SupplyListView.as_view()),
    path("supplies/<uuid:supply_id>", views.SupplyDetailView.as_view()),
]
